import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Viewfinder } from './Viewfinder';
import { useProjects } from '../../hooks/projects/useProjects';
import { useScan, type ScanOptions } from '../../hooks/scan/useScan';
import { MAX_CODE_LENGTH } from '../../utils/scan';
import { formatLocation, joinDetails } from '../../utils/text';
import { SYSTEM_ICONS } from '../equipment/systemIcons';
import {
  Button,
  Column,
  Dialog,
  IconTile,
  Input,
  ListCard,
  ListRow,
  Notice,
  Row,
  Text,
} from '../ui';

interface Props extends ScanOptions {
  /** Called on cancel, and before `onMatch`. */
  onClose: () => void;
}

/** Identifies equipment by its QR label or by its typed code. */
export function ScanDialog({ onMatch, onClose, ...options }: Props): ReactNode {
  const { t } = useTranslation();
  const projects = useProjects().data;
  const [code, setCode] = useState('');
  const { outcome, isSearching, lookUpContent, handleFrame } = useScan({
    ...options,
    onMatch: selectEquipment,
  });
  const hasCode = code.trim() !== '';

  function selectEquipment(equipmentId: string): void {
    onClose();
    onMatch(equipmentId);
  }

  function lookUpCode(): void {
    if (hasCode) void lookUpContent(code);
  }

  // In the footer, the field and its message stay in view above the keyboard.
  const footer = (
    <Column gap="sm" grow>
      {outcome && !outcome.matches && <Notice tone="alarm" message={outcome.message} />}
      <Text variant="detailStrong">{t('scan.typeCode')}</Text>
      <Row gap="sm">
        <Column grow>
          <Input
            label={t('scan.typeCode')}
            placeholder={t('scan.codePlaceholder')}
            value={code}
            onChangeText={setCode}
            onSubmitEditing={lookUpCode}
            maxLength={MAX_CODE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </Column>
        <Button
          label={t('scan.find')}
          isDisabled={!hasCode}
          isBusy={isSearching}
          onPress={lookUpCode}
        />
      </Row>
    </Column>
  );

  return (
    <Dialog title={t('scan.title')} footer={footer} onClose={onClose}>
      {outcome?.matches ? (
        <>
          <Notice message={outcome.message} />
          <ListCard>
            {outcome.matches.map(({ equipment, projectId }) => (
              <ListRow
                key={equipment.id}
                leading={<IconTile icon={SYSTEM_ICONS[equipment.systemType]} />}
                title={equipment.name}
                subtitle={joinDetails(
                  projects?.find(({ id }) => id === projectId)?.name,
                  formatLocation(equipment),
                )}
                onPress={() => selectEquipment(equipment.id)}
              />
            ))}
          </ListCard>
        </>
      ) : (
        <Viewfinder onScan={handleFrame} />
      )}
    </Dialog>
  );
}
