import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMeasuredSize } from '../../hooks/common/useMeasuredSize';
import type { Size } from '../../utils/floorPlanGeometry';
import { Card } from '../ui';

interface Props {
  children: (size: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card for a drawing, which fills its parent and passes its inner size to `children`. */
export function DrawingCard({ children, style }: Props): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <Card style={[styles.card, style]}>
      <View
        testID="drawing-card"
        // A covered screen can be laid out at zero size, which must not reset the drawing.
        onLayout={(event) => event.nativeEvent.layout.width > 0 && handleLayout(event)}
        style={StyleSheet.absoluteFill}
      >
        {size.width > 0 && children(size)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
