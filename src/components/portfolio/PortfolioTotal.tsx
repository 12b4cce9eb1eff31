import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { colors } from '../../theme';
import { Figure, Text, Touchable } from '../ui';

interface Props {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  onPress?: () => void;
}

/** One figure in the gradient banner of the portfolio. */
export function PortfolioTotal({ label, value, unit, detail, onPress }: Props): ReactNode {
  const style = useLayout().isTablet ? styles.quarter : styles.half;
  const content = (
    <>
      <Text variant="detail" color={colors.textInverse}>
        {label}
      </Text>
      <Figure value={value} unit={unit} color={colors.textInverse} />
      <Text variant="detail" color={colors.textInverse}>
        {detail}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quarter: { flex: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
});
