import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreateGatewayDialog } from './CreateGatewayDialog';
import { SetupStepper } from './SetupStepper';
import { UnsentChangesCard } from './UnsentChangesCard';
import { useLayout } from '../../hooks/common/useLayout';
import { useProject } from '../../hooks/projects/useProjects';
import { SETUP_STEPS, useSetupProgress, type SetupStep } from '../../hooks/setup/useSetupProgress';
import { colors, tones } from '../../theme';
import { Button, Card, Column, Divider, Row, Text } from '../ui';

/** Leads an admin through the steps to a project's first data. */
export function SetupGuide({ projectId }: { projectId: string }): ReactNode {
  // A project with equipment online is set up, and needs none of the guide's queries.
  const mayNeedSetup = useProject(projectId)?.onlineCount === 0;
  return (
    <>
      {mayNeedSetup && <NextStepCard projectId={projectId} />}
      <UnsentChangesCard />
    </>
  );
}

function NextStepCard({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const progress = useSetupProgress(projectId);
  const [isCreatingGateway, setIsCreatingGateway] = useState(false);
  if (!progress) return null;

  const { nextStep, equipmentId, gatewayId } = progress;
  const stepHandlers: Record<SetupStep, () => unknown> = {
    building: () => navigation.navigate('BuildingForm', { projectId }),
    equipment: () => navigation.navigate('EquipmentForm', { projectId }),
    points: () => equipmentId && navigation.navigate('PointForm', { equipmentId }),
    gateway: () => setIsCreatingGateway(true),
    data: () => gatewayId && navigation.navigate('GatewayDetail', { gatewayId }),
  };

  return (
    <Card style={styles.card}>
      <Row gap="lg" rowGap="md" wrap>
        <Column gap="xs" style={styles.text}>
          <Text variant="detailStrong" color={colors.link}>
            {t('setup.guide.position', {
              number: SETUP_STEPS.indexOf(nextStep) + 1,
              total: SETUP_STEPS.length,
            })}
          </Text>
          <Text variant="heading" role="heading">
            {t(`setup.guide.${nextStep}.title`)}
          </Text>
          <Text color={colors.textSecondary}>{t(`setup.guide.${nextStep}.message`)}</Text>
        </Column>
        <Row gap="sm" style={!isTablet && styles.fullWidth}>
          {nextStep === 'data' && (
            <Button
              variant="secondary"
              label={t('setup.inviteStaff')}
              grow={!isTablet}
              onPress={() => navigation.navigate('StaffForm', { projectId })}
            />
          )}
          <Button
            label={t(`setup.guide.${nextStep}.action`)}
            grow={!isTablet}
            onPress={stepHandlers[nextStep]}
          />
        </Row>
      </Row>
      <Divider />
      <SetupStepper progress={progress} />
      {isCreatingGateway && (
        <CreateGatewayDialog projectId={projectId} onClose={() => setIsCreatingGateway(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.info.border },
  text: { flexGrow: 1, flexBasis: 240 },
  fullWidth: { width: '100%' },
});
