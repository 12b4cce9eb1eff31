import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnswerControl } from './AnswerControl';
import { FlagWorkOrderButton } from './FlagWorkOrderButton';
import { UnreachableDialog } from './UnreachableDialog';
import { useRoundEditor } from '../../hooks/inspections/useRoundEditor';
import { spacing, tones } from '../../theme';
import type { CheckItem, RoundDetail, RoundStopRead } from '../../types/api';
import {
  getAnswerKey,
  isFlagged,
  listImageIds,
  parseAnswer,
  type RoundEntries,
} from '../../utils/roundAnswers';
import { formatItemHint } from '../../utils/roundText';
import { formatLocation } from '../../utils/text';
import { SYSTEM_ICONS } from '../equipment/systemIcons';
import { Badge, Button, Card, Column, IconTile, Notice, Row, Text } from '../ui';

interface Props {
  round: RoundDetail;
  stop: RoundStopRead;
  entries: RoundEntries;
}

function listStopPhotos({ round, stop, entries }: Props): string[] {
  return round.items.flatMap(({ id }) =>
    listImageIds(entries.inputs[getAnswerKey(stop.equipmentId, id)]),
  );
}

/** The check items of one stop. */
export function StopForm(props: Props): ReactNode {
  const { t } = useTranslation();
  const { round, stop, entries } = props;
  const { equipment } = stop;
  const { setUnreachableReason } = useRoundEditor(round.id);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const unreachableReason = entries.unreachableReasons[equipment.id];

  return (
    <>
      <Row>
        <IconTile icon={SYSTEM_ICONS[equipment.systemType]} size="medium" />
        <Column gap="none" grow>
          <Text variant="heading" role="heading">
            {equipment.name}
          </Text>
          <Text variant="detail">{formatLocation(equipment)}</Text>
        </Column>
        {equipment.id in entries.scanTimes && (
          <Badge tone="normal" icon="qr-code" label={t('inspections.runner.scanned')} />
        )}
      </Row>
      {!stop.isRequired && <Notice message={t('inspections.runner.deletedEquipment')} />}
      {unreachableReason === undefined ? (
        <>
          {round.items.map((item) => (
            <CheckItemCard key={item.id} {...props} item={item} />
          ))}
          <Button
            variant="link"
            icon="ban-outline"
            label={t('inspections.unreachable.title')}
            onPress={() => setIsAskingReason(true)}
          />
        </>
      ) : (
        <Card style={styles.flaggedCard}>
          <Row>
            <Badge tone="warning" icon="flag" label={t('inspections.unreachable.status')} />
          </Row>
          <Text>{unreachableReason}</Text>
          <Row justify="space-between" rowGap="none" wrap style={styles.flagRow}>
            <Button
              variant="link"
              label={t('inspections.unreachable.undo')}
              onPress={() => setUnreachableReason(equipment.id, undefined)}
            />
            <FlagWorkOrderButton
              round={round}
              flag={{ equipment, answer: unreachableReason, photos: listStopPhotos(props) }}
            />
          </Row>
        </Card>
      )}
      {isAskingReason && (
        <UnreachableDialog
          onSubmit={(reason) => setUnreachableReason(equipment.id, reason)}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}

function CheckItemCard({ item, ...props }: Props & { item: CheckItem }): ReactNode {
  const { t } = useTranslation();
  const {
    round,
    stop: { equipment },
    entries,
  } = props;
  const input = entries.inputs[getAnswerKey(equipment.id, item.id)];
  const answer = parseAnswer(item, input);
  const hasFlag = answer !== null && isFlagged(item, answer);
  const previous = round.previousValues.find(
    ({ equipmentId, itemId }) => equipmentId === equipment.id && itemId === item.id,
  );
  const hint = formatItemHint(item, previous?.value);

  return (
    <Card style={hasFlag && styles.flaggedCard}>
      <Row justify="space-between" align="baseline" rowGap="none" wrap>
        <Text variant="bodyStrong">
          {item.required ? item.label : t('common.optionalLabel', { label: item.label })}
        </Text>
        {hint !== undefined && (
          <Text variant="detail" numberOfLines={2}>
            {hint}
          </Text>
        )}
      </Row>
      <AnswerControl round={round} equipment={equipment} item={item} input={input} />
      {hasFlag && (
        <Row justify="space-between" rowGap="none" wrap style={styles.flagRow}>
          <Badge
            tone="warning"
            icon="flag"
            label={t(
              item.type === 'number'
                ? 'inspections.flags.outOfRange'
                : 'inspections.flags.unexpected',
            )}
          />
          <FlagWorkOrderButton
            round={round}
            flag={{ equipment, item, answer, photos: listStopPhotos(props) }}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  flaggedCard: { borderColor: tones.warning.indicator },
  // The touch target of a link is taller than its text.
  flagRow: { marginVertical: -spacing.sm },
});
