import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StopMarker, type StopStatus } from './StopMarker';
import { spacing } from '../../theme';
import type { EquipmentReference } from '../../types/api';
import type { StopProgress } from '../../utils/roundAnswers';
import { formatFloor, joinDetails } from '../../utils/text';
import { Icon, ListCard, ListRow } from '../ui';

// Keeps about two earlier stops in view above the open one.
const SCROLL_MARGIN = 160;

interface Props {
  progress: readonly StopProgress[];
  stopIndex: number;
  onOpenStop: (index: number) => void;
}

function getStopStatus({ isComplete, flagCount }: StopProgress): StopStatus {
  if (!isComplete) return 'incomplete';
  return flagCount > 0 ? 'flagged' : 'complete';
}

/** The stops of a running round and its review. It scrolls to the open one. */
export function RouteList({ progress, stopIndex, onOpenStop }: Props): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const rowOffsets = useRef<number[]>([]);

  useEffect(() => scrollToRow(scrollView.current, rowOffsets.current[stopIndex]), [stopIndex]);

  function recordOffset(index: number, offset: number): void {
    rowOffsets.current[index] = offset;
    if (index === stopIndex) scrollToRow(scrollView.current, offset);
  }

  const rows = [
    ...progress.map((stopProgress, index) => (
      <StopRow
        key={index}
        equipment={stopProgress.stop.equipment}
        index={index}
        status={getStopStatus(stopProgress)}
        isSelected={index === stopIndex}
        onOpen={onOpenStop}
      />
    )),
    <ListRow
      key={progress.length}
      leading={
        <View style={styles.reviewIcon}>
          <Icon name="checkmark-done" />
        </View>
      }
      title={t('inspections.review.title')}
      trailing={false}
      isSelected={stopIndex === progress.length}
      onPress={() => onOpenStop(progress.length)}
    />,
  ];
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ListCard>
        {rows.map((row, index) => (
          <View
            key={row.key}
            onLayout={({ nativeEvent }) => recordOffset(index, nativeEvent.layout.y)}
          >
            {row}
          </View>
        ))}
      </ListCard>
    </ScrollView>
  );
}

function scrollToRow(scrollView: ScrollView | null, offset = 0): void {
  scrollView?.scrollTo({ y: Math.max(offset - SCROLL_MARGIN, 0) });
}

interface StopRowProps {
  equipment: EquipmentReference;
  index: number;
  status: StopStatus;
  isSelected: boolean;
  onOpen: (index: number) => void;
}

// Memoized, so that a keystroke does not render every row of a long route.
const StopRow = memo(function StopRow({
  equipment,
  index,
  status,
  isSelected,
  onOpen,
}: StopRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<StopMarker index={index} status={status} />}
      title={equipment.name}
      subtitle={
        status === 'incomplete'
          ? joinDetails(formatFloor(equipment.floor), equipment.room)
          : t(`inspections.runner.${status}`)
      }
      trailing={false}
      isSelected={isSelected}
      onPress={() => onOpen(index)}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  reviewIcon: { paddingHorizontal: 6 },
});
