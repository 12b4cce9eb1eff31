import { useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { MAX_ZOOM, type PlanViewport } from '../../utils/floorPlanGeometry';

const VIEWPORT_KEYS = ['zoom', 'offsetX', 'offsetY'] as const;
// Gestures set the same values from JavaScript, so transitions run there too.
const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic), useNativeDriver: false };

type ViewportUpdate = (viewport: PlanViewport) => PlanViewport;

interface PlanViewportControls {
  animatedViewport: PlanViewport<Animated.Value>;
  canZoomIn: boolean;
  canZoomOut: boolean;
  getViewport: () => PlanViewport;
  setViewport: (update: ViewportUpdate) => void;
  animateViewport: (update: ViewportUpdate) => void;
}

/** Holds a viewport in animated values, so that a gesture moves the plan without a render. */
export function usePlanViewport(initialViewport: PlanViewport): PlanViewportControls {
  const viewportRef = useRef(initialViewport);
  const [animatedViewport] = useState(() => ({
    zoom: new Animated.Value(initialViewport.zoom),
    offsetX: new Animated.Value(initialViewport.offsetX),
    offsetY: new Animated.Value(initialViewport.offsetY),
  }));
  const [canZoomIn, setCanZoomIn] = useState(initialViewport.zoom < MAX_ZOOM);
  const [canZoomOut, setCanZoomOut] = useState(initialViewport.zoom > 1);

  function applyUpdate(update: ViewportUpdate): PlanViewport {
    const viewport = update(viewportRef.current);
    viewportRef.current = viewport;
    setCanZoomIn(viewport.zoom < MAX_ZOOM);
    setCanZoomOut(viewport.zoom > 1);
    return viewport;
  }

  return {
    animatedViewport,
    canZoomIn,
    canZoomOut,
    getViewport: () => viewportRef.current,
    setViewport(update) {
      const viewport = applyUpdate(update);
      VIEWPORT_KEYS.forEach((key) => animatedViewport[key].setValue(viewport[key]));
    },
    animateViewport(update) {
      const viewport = applyUpdate(update);
      Animated.parallel(
        VIEWPORT_KEYS.map((key) =>
          Animated.timing(animatedViewport[key], { ...TRANSITION, toValue: viewport[key] }),
        ),
      ).start();
    },
  };
}
