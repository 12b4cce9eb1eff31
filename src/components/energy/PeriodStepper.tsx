import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPeriod, shiftPeriod, type Period } from '../../utils/energyPeriods';
import { Button, Row, Text } from '../ui';

const MIN_DATE = '2000-01-01';

interface Props {
  period: Period;
  today: string;
  onChange: (period: Period) => void;
  /** Takes the free space of its row. */
  grow?: boolean;
}

export function PeriodStepper({ period, today, onChange, grow }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="none" justify="space-between" style={grow && styles.grow}>
      <Button
        variant="link"
        icon="chevron-back"
        isIconOnly
        label={t(`energy.previous.${period.unit}`)}
        isDisabled={period.from <= MIN_DATE}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Text variant="subheading" align="center" aria-live="polite" style={styles.label}>
        {formatPeriod(period)}
      </Text>
      <Button
        variant="link"
        icon="chevron-forward"
        isIconOnly
        label={t(`energy.next.${period.unit}`)}
        isDisabled={period.to >= today}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  // Keeps the buttons under the finger while the label changes.
  label: { minWidth: 144 },
});
