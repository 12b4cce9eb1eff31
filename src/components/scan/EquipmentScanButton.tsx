import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanDialog } from './ScanDialog';
import { useEquipmentLookup } from '../../hooks/scan/useScan';
import { Button } from '../ui';

/** Opens the equipment whose label is scanned or whose code is typed. */
export function EquipmentScanButton({ variant }: { variant: 'link' | 'inverse' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findMatches = useEquipmentLookup();
  const [isScanning, setIsScanning] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon="qr-code-outline"
        isIconOnly
        label={t('scan.title')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScanDialog
          findMatches={findMatches}
          noMatchMessage={t('scan.unknownCode')}
          onMatch={(equipmentId) => navigation.navigate('EquipmentDetail', { equipmentId })}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
