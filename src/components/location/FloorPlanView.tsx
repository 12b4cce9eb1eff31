import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DrawingCard } from './DrawingCard';
import { PlanCanvas, type PlanContent } from './PlanCanvas';
import { usePlanViewport } from '../../hooks/location/usePlanViewport';
import { colors, radius, sizes as themeSizes, spacing } from '../../theme';
import {
  convertToPlanPosition,
  findNearestMarker,
  isOnPlan,
  MAX_ZOOM,
  panViewport,
  revealPosition,
  stepZoom,
  WHOLE_PLAN_VIEWPORT,
  zoomViewport,
  type PlanPosition,
  type Size,
  type ViewPoint,
} from '../../utils/floorPlanGeometry';
import { Badge, Button, Row } from '../ui';

const ZOOM_STEP = 2;
const DOT_PRESS_RADIUS = themeSizes.touchTarget / 2;
const CONTROLS_HEIGHT = themeSizes.touchTarget + spacing.sm;

interface Props extends PlanContent {
  floorName: string;
  /** Takes every tap on the plan, so `onPressDot` is not called while it is set. */
  onPressPosition?: (position: PlanPosition) => void;
  onPressDot?: (markerId: string) => void;
}

/** A floor plan that pans and zooms. It fills its parent, which must not scroll. */
export function FloorPlanView(props: Props): ReactNode {
  const navigation = useNavigation();
  // From iOS 26, a swipe anywhere on a screen goes back, which would take over a pan.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return (
    <DrawingCard>
      {(size) => <ZoomablePlan key={props.plan.imageId} {...props} size={size} />}
    </DrawingCard>
  );
}

function ZoomablePlan({
  floorName,
  size,
  onPressPosition,
  onPressDot,
  ...content
}: Props & { size: Size }): ReactNode {
  const { t } = useTranslation();
  const label = t('location.planLabel', { name: floorName });
  // The whole plan is fitted above the zoom buttons. Zoomed in, it also extends behind them.
  const view = { width: size.width, height: size.height - CONTROLS_HEIGHT };
  const sizes = { plan: content.plan, view };
  const pinPosition = content.pin?.position;
  const { animatedViewport, getViewport, setViewport, animateViewport, ...zoomLimits } =
    usePlanViewport(revealPosition(sizes, WHOLE_PLAN_VIEWPORT, pinPosition));

  const revealPin = useEffectEvent(() =>
    animateViewport((viewport) => revealPosition(sizes, viewport, pinPosition)),
  );
  useEffect(() => revealPin(), [content.pin?.id, size.width]);

  function handleTap(point: ViewPoint): void {
    if (onPressPosition) {
      const position = convertToPlanPosition(sizes, getViewport(), point);
      if (isOnPlan(position)) onPressPosition(position);
    } else {
      const dot = findNearestMarker(sizes, getViewport(), content.dots, point, DOT_PRESS_RADIUS);
      if (dot) onPressDot?.(dot.id);
    }
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) =>
      setViewport((viewport) => panViewport(sizes, viewport, { x, y })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      setViewport((viewport) => zoomViewport(sizes, viewport, scaleChange, { x, y })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('plan-tap')
    .onEnd((point, isSuccessful) => isSuccessful && handleTap(point));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <PlanCanvas {...content} view={view} viewport={animatedViewport} maxZoom={MAX_ZOOM} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.floorName}>
        <Badge tone="offline" icon="layers" label={floorName} />
      </View>
      <ZoomButtons
        {...zoomLimits}
        onZoom={(factor) =>
          animateViewport((viewport) => stepZoom(sizes, viewport, factor, pinPosition))
        }
      />
    </>
  );
}

interface ZoomButtonsProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom: (factor: number) => void;
}

function ZoomButtons({ canZoomIn, canZoomOut, onZoom }: ZoomButtonsProps): ReactNode {
  const { t } = useTranslation();
  const buttons = [
    { name: 'fit', icon: 'scan-outline', factor: 1 / MAX_ZOOM, isEnabled: canZoomOut },
    { name: 'out', icon: 'remove', factor: 1 / ZOOM_STEP, isEnabled: canZoomOut },
    { name: 'in', icon: 'add', factor: ZOOM_STEP, isEnabled: canZoomIn },
  ] as const;
  return (
    <Row gap="sm" style={styles.buttons}>
      {buttons.map(({ name, icon, factor, isEnabled }) => (
        <View key={name} style={styles.buttonBackground}>
          <Button
            variant="secondary"
            icon={icon}
            isIconOnly
            label={t(`location.zoom.${name}`)}
            isDisabled={!isEnabled}
            onPress={() => onZoom(factor)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  floorName: {
    position: 'absolute',
    left: spacing.md,
    bottom: 20,
    maxWidth: '40%',
    pointerEvents: 'none',
  },
  buttons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  // A disabled button is translucent, and the plan would show through it.
  buttonBackground: { borderRadius: radius.control, backgroundColor: colors.surface },
});
