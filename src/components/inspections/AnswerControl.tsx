import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PhotoTarget } from '../../hooks/images/usePhotoCapture';
import { useRoundEditor } from '../../hooks/inspections/useRoundEditor';
import { colors, fontFamilies, radius, spacing, textVariants, tones } from '../../theme';
import type { CheckItem, EquipmentReference, RoundDetail } from '../../types/api';
import {
  getAnswerKey,
  isFlagged,
  isInvalidInput,
  listImageIds,
  parseAnswer,
  type AnswerInput,
} from '../../utils/roundAnswers';
import { formatAnswer } from '../../utils/roundText';
import { joinDetails } from '../../utils/text';
import { MAX_NOTE_LENGTH } from '../../utils/validation';
import { SIGNED_NUMBER_KEYBOARD } from '../forms';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Column, Icon, Input, Row, Text, Touchable } from '../ui';

const MAX_PHOTO_COUNT = 20;
const MAX_NUMBER_LENGTH = 18;

interface Props {
  round: RoundDetail;
  equipment: EquipmentReference;
  item: CheckItem;
  input: AnswerInput | undefined;
}

/** The control for the type of `item`. It saves each change to the round's draft. */
export function AnswerControl({ round, equipment, item, input }: Props): ReactNode {
  const { setInput, updatePhotos } = useRoundEditor(round.id);
  const answerKey = getAnswerKey(equipment.id, item.id);
  const text = typeof input === 'string' ? input : '';
  const changeInput = (nextInput: AnswerInput): void => setInput(answerKey, nextInput);

  switch (item.type) {
    case 'bool':
      return <YesNoControl item={item} value={input} onChange={changeInput} />;
    case 'number':
      return <NumberControl item={item} value={text} onChange={changeInput} />;
    case 'text':
      return (
        <Input
          label={item.label}
          value={text}
          onChangeText={changeInput}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      );
    case 'photo': {
      const imageIds = listImageIds(input);
      const target: PhotoTarget = {
        projectId: round.projectId,
        subject: joinDetails(round.name, equipment.name),
        captureKey: `${round.id}.${answerKey}`,
        onAdd: (imageId) => updatePhotos(answerKey, (ids) => [...ids, imageId]),
      };
      return (
        <PhotoGrid
          imageIds={imageIds}
          target={imageIds.length < MAX_PHOTO_COUNT ? target : undefined}
          onRemove={(imageId) =>
            updatePhotos(answerKey, (ids) => ids.filter((id) => id !== imageId))
          }
        />
      );
    }
  }
}

interface ControlProps<Value> {
  item: CheckItem;
  value: Value;
  onChange: (input: AnswerInput) => void;
}

function YesNoControl({ item, value, onChange }: ControlProps<AnswerInput | undefined>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={item.label} gap="sm">
      {[true, false].map((option) => {
        const isSelected = option === value;
        const color = isSelected ? colors.textInverse : colors.link;
        return (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={isSelected}
            // A second press clears an optional answer.
            onPress={() => onChange(isSelected && !item.required ? '' : option)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            {isSelected && <Icon name="checkmark" color={color} />}
            <Text variant="bodyStrong" color={color}>
              {formatAnswer(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

function NumberControl({ item, value, onChange }: ControlProps<string>): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  // While the user types, text that one more digit would make valid, such as "-", is not an error.
  const hasError = isInvalidInput(item, value) && (!isFocused || isInvalidInput(item, `${value}0`));
  const flagTone = isFlagged(item, parseAnswer(item, value)) ? 'warning' : undefined;

  return (
    <Column gap="sm">
      <Input
        label={item.label}
        unit={item.unit}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        tone={hasError ? 'alarm' : flagTone}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        enterKeyHint="done"
        autoCorrect={false}
        maxLength={MAX_NUMBER_LENGTH}
        style={styles.number}
      />
      {hasError && (
        <Text variant="detail" role="alert" color={tones.alarm.foreground}>
          {t('common.form.number')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  number: { minHeight: 56, fontFamily: fontFamilies[800], fontSize: textVariants.title.fontSize },
});
