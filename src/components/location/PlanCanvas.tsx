import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';

import { DOT_SIDE, PIN_SIDE, PlanDot, PlanPin } from './PlanMarkers';
import { useIsOffline } from '../../stores/connectionStore';
import { colors, spacing } from '../../theme';
import {
  getFittedSize,
  type PlanPosition,
  type PlanViewport,
  type Size,
} from '../../utils/floorPlanGeometry';
import type { LocalFloorPlan, PlanMarker } from '../../utils/floorPlans';
import { clampNumber } from '../../utils/numbers';
import { StoredImage } from '../photos/StoredImage';
import { Text } from '../ui';

const PLAN_CENTER = { x: 0.5, y: 0.5 };
const PIN_SIZE = { width: PIN_SIDE, height: PIN_SIDE };
const DOT_SIZE = { width: DOT_SIDE, height: DOT_SIDE };

export interface PlanContent {
  plan: LocalFloorPlan;
  pin: PlanMarker | undefined;
  dots: readonly PlanMarker[];
}

interface Props extends PlanContent {
  view: Size;
  viewport: PlanViewport<Animated.Value | number>;
  /** The zoom up to which the image must stay sharp. */
  maxZoom: number;
}

/** Draws a plan and its markers. The markers are only translated, so they keep their size. */
export function PlanCanvas({ plan, pin, dots, view, viewport, maxZoom }: Props): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { zoom, offsetX, offsetY } = viewport;
  const fittedSize = getFittedSize({ plan, view });
  // An image is decoded at its layout size, so it is laid out large and then scaled down.
  const layoutZoom = clampNumber(plan.width / PixelRatio.get() / fittedSize.width, 1, maxZoom);
  const imageSize = {
    width: fittedSize.width * layoutZoom,
    height: fittedSize.height * layoutZoom,
  };

  /** Centres a layer on `position`. This is `convertToViewPoint` in animated values. */
  function getLayerStyle(
    position: PlanPosition,
    size: Size,
    scale: Animated.AnimatedDivision<number> | number = 1,
  ): Animated.WithAnimatedObject<ViewStyle> {
    const x = Animated.add(offsetX, Animated.multiply(zoom, position.x - PLAN_CENTER.x));
    const y = Animated.add(offsetY, Animated.multiply(zoom, position.y - PLAN_CENTER.y));
    return {
      position: 'absolute',
      left: (view.width - size.width) / 2,
      top: (view.height - size.height) / 2,
      ...size,
      transform: [
        { translateX: Animated.multiply(x, fittedSize.width) },
        { translateY: Animated.multiply(y, fittedSize.height) },
        { scale },
      ],
    };
  }

  return (
    <View aria-hidden style={styles.canvas}>
      {/* The image covers this if it is in the device's cache. */}
      {isOffline && !plan.isPending && (
        <Animated.View style={[getLayerStyle(PLAN_CENTER, fittedSize, zoom), styles.fallback]}>
          <Text variant="detail" color={colors.textOnTint} align="center">
            {t('location.planNotSaved')}
          </Text>
        </Animated.View>
      )}
      <Animated.View
        testID="plan-image"
        style={getLayerStyle(PLAN_CENTER, imageSize, Animated.divide(zoom, layoutZoom))}
      >
        <StoredImage imageId={plan.imageId} size="full" contentFit="fill" style={styles.image} />
      </Animated.View>
      {dots.map(({ id, position, tone }) => (
        <Animated.View key={id} style={getLayerStyle(position, DOT_SIZE)}>
          <PlanDot tone={tone} />
        </Animated.View>
      ))}
      {pin && (
        <Animated.View testID="plan-pin" style={getLayerStyle(pin.position, PIN_SIZE)}>
          <PlanPin tone={pin.tone} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  fallback: { justifyContent: 'flex-end', padding: spacing.md, backgroundColor: colors.divider },
  image: { flex: 1 },
});
