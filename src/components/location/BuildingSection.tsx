import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { colors, radius, spacing, tones, type Tone } from '../../theme';
import type { BuildingRead } from '../../types/api';
import type { Size } from '../../utils/floorPlanGeometry';
import { listPlanFloors } from '../../utils/floorPlans';
import { stackFloors, type SectionRow } from '../../utils/floorPlanSection';
import { formatFloor } from '../../utils/text';
import { Row, Text } from '../ui';

const MAX_BUILDING_WIDTH = 220;
const WINDOW_COUNT = 6;
const LABEL_ROW_HEIGHT = 48;

interface Props {
  building: BuildingRead;
  floor: number;
  tone: Tone;
  size: Size;
  hasLabel?: boolean;
}

/** A decorative section through a building, with one floor marked. */
export function BuildingSection({ building, floor, tone, size, hasLabel }: Props): ReactNode {
  const skyHeight = size.height * 0.12;
  const stackHeight = size.height * 0.78;
  const rows = stackFloors(listPlanFloors(building, floor), floor, stackHeight);
  const width = Math.min(size.width * 0.42, MAX_BUILDING_WIDTH);
  const left = (size.width - width) / 2;
  const roofTop = rows.at(-1)?.top ?? 0;
  const groundTop = rows.filter((row) => row.floor < 0).at(-1)?.top ?? stackHeight;
  const markedRow = rows.find((row) => row.floor === floor);
  const outline = { stroke: tones.offline.indicator, strokeWidth: hasLabel ? 1.5 : 1 };
  const markColor = tones[tone].foreground;

  return (
    <View aria-hidden style={[size, styles.sky]}>
      <Svg {...size} viewBox={`${-left} ${-skyHeight} ${size.width} ${size.height}`}>
        <Rect x={-left} y={groundTop} {...size} fill={colors.surfaceMuted} />
        <Rect
          x={width * 0.15}
          y={roofTop - skyHeight / 4}
          width={width * 0.35}
          height={skyHeight / 4}
          fill={colors.surfaceMuted}
          {...outline}
        />
        <Rect
          y={roofTop}
          width={width}
          height={stackHeight - roofTop}
          fill={colors.surface}
          {...outline}
        />
        <Line x1={-left} x2={width + left} y1={groundTop} y2={groundTop} {...outline} />
        {rows.map((row) => (
          <G key={row.floor}>
            {row === markedRow && (
              <Rect
                x={-2}
                y={row.top}
                width={width + 4}
                height={row.height}
                rx={2}
                fill={markColor}
              />
            )}
            <Windows row={row} width={width} isMarked={row === markedRow} />
          </G>
        ))}
      </Svg>
      {hasLabel && markedRow && (
        <Row
          gap="none"
          style={[
            styles.labelRow,
            { left: left + width, top: skyHeight + markedRow.top + markedRow.height / 2 },
          ]}
        >
          <View style={[styles.leaderLine, { backgroundColor: markColor }]} />
          <View style={[styles.label, { backgroundColor: markColor }]}>
            <Text variant="subheading" color={colors.textInverse}>
              {formatFloor(floor)}
            </Text>
          </View>
        </Row>
      )}
    </View>
  );
}

interface WindowsProps {
  row: SectionRow;
  width: number;
  isMarked: boolean;
}

/** One dashed line, in which a dash is twice as wide as a gap. */
function Windows({ row, width, isMarked }: WindowsProps): ReactNode {
  const gap = width / (3 * WINDOW_COUNT + 1);
  const y = row.top + row.height / 2;
  const color = row.floor < 0 ? colors.borderStrong : tones.info.border;
  return (
    <Line
      x1={gap}
      x2={width - gap}
      y1={y}
      y2={y}
      stroke={isMarked ? colors.surface : color}
      strokeWidth={row.height * 0.45}
      strokeDasharray={[2 * gap, gap]}
    />
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: colors.surfaceSelected },
  labelRow: { position: 'absolute', height: LABEL_ROW_HEIGHT, marginTop: -LABEL_ROW_HEIGHT / 2 },
  leaderLine: { width: spacing.lg, height: 2 },
  label: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.round },
});
