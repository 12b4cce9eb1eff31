import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryState } from '../../types/queries';
import { getErrorText } from '../../utils/errors';
import { Card, Skeleton, Text } from '../ui';

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  onPress?: () => void;
  children: (data: Data) => ReactNode;
}

/** One of the summary cards at the foot of the dashboard. */
export function DashboardCard<Data>({
  title,
  query: { data, error },
  onPress,
  children,
}: Props<Data>): ReactNode {
  const placeholder = error ? (
    <Text variant="detail">{getErrorText(error)}</Text>
  ) : (
    <Skeleton height={64} />
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <Text variant="subheading">{title}</Text>
      {data === undefined ? placeholder : children(data)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 150 },
});
