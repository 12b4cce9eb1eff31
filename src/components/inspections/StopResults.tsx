import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StopMarker } from './StopMarker';
import { colors, spacing, tones } from '../../theme';
import type { CheckItem, RoundDetail, RoundResult, RoundStopRead } from '../../types/api';
import { NO_VALUE } from '../../utils/numbers';
import { formatAnswer } from '../../utils/roundText';
import { formatLocation, joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Badge, Column, Icon, ListCard, ListRow, Notice, Row, Text } from '../ui';

// The stops of a larger round start collapsed, which keeps it quick to open.
const MAX_EXPANDED_RESULT_COUNT = 60;

/** Every stop of a submitted round, with its answers, photos and scan. */
export function StopResults({ round, title }: { round: RoundDetail; title?: string }): ReactNode {
  return (
    <ListCard title={title}>
      {round.stops.map((stop, index) => (
        <StopResult key={stop.equipmentId} round={round} stop={stop} index={index} />
      ))}
    </ListCard>
  );
}

interface StopResultProps {
  round: RoundDetail;
  stop: RoundStopRead;
  index: number;
}

function StopResult({ round, stop, index }: StopResultProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(round.results.length <= MAX_EXPANDED_RESULT_COUNT);
  const { equipment, scannedAt, unreachableReason, flagCount } = stop;
  const results = isExpanded
    ? round.results.filter(({ equipmentId }) => equipmentId === equipment.id)
    : [];

  return (
    <View>
      <ListRow
        leading={<StopMarker index={index} status={flagCount > 0 ? 'flagged' : 'complete'} />}
        title={equipment.name}
        subtitle={formatLocation(equipment)}
        tags={
          scannedAt && (
            <Badge
              tone="normal"
              icon="qr-code"
              label={t('inspections.scannedAt', { time: formatTime(scannedAt, round.timeZone) })}
            />
          )
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="sm" style={styles.answers}>
          {unreachableReason !== null && (
            <Notice
              tone="warning"
              message={joinDetails(t('inspections.unreachable.status'), unreachableReason)}
            />
          )}
          {round.items.map((item) => {
            const result = results.find(({ itemId }) => itemId === item.id);
            return (
              (result || unreachableReason === null) && (
                <ItemResult key={item.id} item={item} result={result} />
              )
            );
          })}
        </Column>
      )}
    </View>
  );
}

function ItemResult({
  item,
  result,
}: {
  item: CheckItem;
  result: RoundResult | undefined;
}): ReactNode {
  const label = <Text color={colors.textSecondary}>{item.label}</Text>;
  if (result && (item.type === 'photo' || item.type === 'text')) {
    return (
      <Column gap="xs">
        {label}
        {item.type === 'photo' ? (
          <PhotoGrid imageIds={result.photos} />
        ) : (
          <Text>{result.value}</Text>
        )}
      </Column>
    );
  }
  return (
    <Row gap="sm">
      <Column grow>{label}</Column>
      {result?.flagged && <Icon name="flag" size={14} color={tones.warning.foreground} />}
      <Text
        variant="bodyStrong"
        color={result?.flagged ? tones.warning.foreground : undefined}
        isTabular
      >
        {result ? formatAnswer(result.value, item.unit) : NO_VALUE}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
