import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  SETUP_STEPS,
  type SetupProgress,
  type SetupStep,
} from '../../hooks/setup/useSetupProgress';
import { colors, radius, spacing, tones } from '../../theme';
import { Column, Icon, Row, Text, type IconName } from '../ui';

const MARKER_SIZE = 36;
const STEP_ICONS: Record<SetupStep, IconName> = {
  building: 'business',
  equipment: 'hardware-chip',
  points: 'thermometer',
  gateway: 'radio',
  data: 'pulse',
};
const MARKER_COLORS = {
  done: tones.normal,
  next: { foreground: colors.textInverse, background: colors.primary },
  later: tones.offline,
};

export function SetupStepper({ progress }: { progress: SetupProgress }): ReactNode {
  const { t } = useTranslation();

  function getStepState(step: SetupStep): keyof typeof MARKER_COLORS {
    if (step === progress.nextStep) return 'next';
    return progress.completedSteps.includes(step) ? 'done' : 'later';
  }

  return (
    <Row gap="none" align="flex-start" role="list">
      {SETUP_STEPS.map((step, index) => {
        const state = getStepState(step);
        const { foreground, background } = MARKER_COLORS[state];
        const label = t(`setup.guide.${step}.label`);
        return (
          <Column
            key={step}
            accessible
            role="listitem"
            aria-label={t(`setup.guide.states.${state}`, { label })}
            gap="xs"
            style={styles.step}
          >
            <Row gap="xs">
              <View style={[styles.line, index === 0 && styles.hidden]} />
              <View style={[styles.marker, { backgroundColor: background }]}>
                <Icon
                  name={state === 'done' ? 'checkmark' : STEP_ICONS[step]}
                  size={18}
                  color={foreground}
                />
              </View>
              <View style={[styles.line, index === SETUP_STEPS.length - 1 && styles.hidden]} />
            </Row>
            <Text
              variant="caption"
              color={state === 'next' ? colors.link : colors.textSecondary}
              align="center"
            >
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.xs },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
