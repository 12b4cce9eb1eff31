import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MapLand } from './MapLand';
import { MapPinButton } from './MapPinButton';
import { ProjectBadge } from './ProjectBadge';
import { MAX_FONT_SCALE, textVariants } from '../../theme';
import { mapColors } from '../../theme/map';
import type { ProjectSummary } from '../../types/api';
import type { Size } from '../../utils/floorPlanGeometry';
import { buildMapPins, formatPinLabel, placeLabels, type MapPin } from '../../utils/mapPins';
import { fitMapViewport } from '../../utils/mapProjection';
import { DrawingCard } from '../location/DrawingCard';
import { Dialog, ListCard, ListRow, Text } from '../ui';

interface Props {
  projects: readonly ProjectSummary[];
  onOpenProject: (projectId: string) => void;
}

/** A map that is fitted to `projects` and fills its parent. A shared pin opens their list. */
export function ProjectMap({ projects, onOpenProject }: Props): ReactNode {
  const [selectedPin, setSelectedPin] = useState<MapPin>();

  function handlePinPress(pin: MapPin): void {
    const [project, ...otherProjects] = pin.projects;
    if (project && otherProjects.length === 0) onOpenProject(project.id);
    else setSelectedPin(pin);
  }

  return (
    <>
      <DrawingCard style={styles.sea}>
        {(size) => <MapContent projects={projects} size={size} onPressPin={handlePinPress} />}
      </DrawingCard>
      {selectedPin && (
        <Dialog title={formatPinLabel(selectedPin)} onClose={() => setSelectedPin(undefined)}>
          <ListCard>
            {projects
              .filter((project) => selectedPin.projects.some(({ id }) => id === project.id))
              .map((project) => (
                <ListRow
                  key={project.id}
                  title={project.name}
                  subtitle={project.city}
                  trailing={<ProjectBadge project={project} />}
                  onPress={() => {
                    setSelectedPin(undefined);
                    onOpenProject(project.id);
                  }}
                />
              ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}

interface MapContentProps extends Pick<Props, 'projects'> {
  size: Size;
  onPressPin: (pin: MapPin) => void;
}

function MapContent({ projects, size, onPressPin }: MapContentProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const viewport = fitMapViewport(projects, size);
  const pins = buildMapPins(projects, viewport);
  const labelBoxes = placeLabels(pins, size, textVariants.detailStrong.fontSize * fontScale);

  return (
    <>
      <MapLand {...viewport} />
      {[...labelBoxes].map(([pin, { x, y, width }]) => (
        <Text
          key={pin.cities[0]}
          aria-hidden
          variant="detailStrong"
          align="center"
          numberOfLines={1}
          // `width` is an estimate, so the text gets twice as much, about the same centre.
          style={[styles.label, { left: x - width / 2, top: y, width: 2 * width }]}
        >
          {formatPinLabel(pin)}
        </Text>
      ))}
      {pins.map((pin) => (
        <MapPinButton key={pin.cities[0]} pin={pin} onPress={() => onPressPin(pin)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sea: { backgroundColor: mapColors.sea },
  label: { position: 'absolute' },
});
