import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useCameraAccess } from '../../hooks/images/useCameraAccess';
import { colors, radius, spacing } from '../../theme';
import type { QrScannerProps } from '../../types/deviceServices';
import { CameraDeniedNotice } from '../photos/CameraDeniedNotice';
import { Column, Text } from '../ui';

const FRAME_SIDE = 160;
const FRAME_PATH =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

export function Viewfinder({ onScan }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useDeviceServices();
  const { isGranted, isDenied } = useCameraAccess({ requestsOnMount: true });
  if (isDenied) return <CameraDeniedNotice />;

  return (
    <Column gap="lg" align="center" justify="center" style={styles.viewfinder}>
      {isGranted && <QrScanner onScan={onScan} />}
      <Svg width={FRAME_SIDE} height={FRAME_SIDE} viewBox="0 0 100 100" aria-hidden>
        <Path
          d={FRAME_PATH}
          fill="none"
          stroke={colors.textInverse}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.hint}>
        <Text variant="detailStrong" color={colors.textInverse} align="center">
          {t('scan.hint')}
        </Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.photoBackdrop,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
});
