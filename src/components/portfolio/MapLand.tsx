import { memo, useDeferredValue, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { mapColors } from '../../theme/map';
import { buildGraticulePath, buildLandPath, chooseLandResolution } from '../../utils/mapPaths';
import type { MapViewport } from '../../utils/mapProjection';

/** Its props are all numbers, so a change of alarm counts does not project the land again. */
export const MapLand = memo(function MapLand(viewport: MapViewport): ReactNode {
  // The first frame has the coarse coastlines, so that the screen does not wait for finer ones.
  const canShowDetail = useDeferredValue(true, false);
  const resolution = canShowDetail ? chooseLandResolution(viewport) : '110m';
  return (
    <Svg width={viewport.width} height={viewport.height} aria-hidden>
      <Path
        d={buildLandPath(viewport, resolution)}
        fill={mapColors.land}
        stroke={mapColors.coastline}
        strokeLinejoin="round"
      />
      <Path d={buildGraticulePath(viewport)} fill="none" stroke={mapColors.graticule} />
    </Svg>
  );
});
