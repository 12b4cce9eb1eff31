import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchingPoints } from '../../hooks/setup/usePoints';
import type { PointDetail } from '../../types/api';
import { formatLocation, joinDetails, matchesSearch } from '../../utils/text';
import { describeLimits } from '../../utils/thresholds';
import { useFormField } from '../forms';
import { Button, Dialog, IconTile, ListCard, ListRow, Notice, PagedList, SearchField } from '../ui';

const FIELD_NAME = 'pointIds';

/** Chooses the other equipment whose matching point gets the same thresholds on save. */
export function ThresholdTargetsField({ point }: { point: PointDetail }): ReactNode {
  const { t } = useTranslation();
  const { value: pointIds, error } = useFormField<string[]>(FIELD_NAME);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="copy" />}
          title={t('setup.thresholds.apply')}
          subtitle={
            pointIds.length > 0
              ? t('setup.thresholds.targetCount', { count: pointIds.length })
              : t('setup.thresholds.applyHint')
          }
          isSelected={pointIds.length > 0}
          onPress={() => setIsPicking(true)}
        />
      </ListCard>
      {error !== undefined && <Notice tone="alarm" message={error} />}
      {isPicking && <TargetsDialog point={point} onClose={() => setIsPicking(false)} />}
    </>
  );
}

function TargetsDialog({ point, onClose }: { point: PointDetail; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { value: pointIds, setValue } = useFormField<string[]>(FIELD_NAME);
  const query = useMatchingPoints(point);
  const [search, setSearch] = useState('');
  const matches = query.data?.filter(({ equipment }) =>
    matchesSearch(search, equipment.name, equipment.code, formatLocation(equipment)),
  );
  const matchIds = matches?.map(({ id }) => id) ?? [];
  const checkedIds = new Set(pointIds);
  const canClear = checkedIds.size > 0 && matchIds.every((id) => checkedIds.has(id));

  function togglePoint(pointId: string): void {
    setValue(
      checkedIds.has(pointId) ? pointIds.filter((id) => id !== pointId) : [...pointIds, pointId],
    );
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t(canClear ? 'common.clear' : 'setup.thresholds.selectAll')}
        isDisabled={!canClear && matchIds.length === 0}
        onPress={() => setValue(canClear ? [] : [...new Set([...pointIds, ...matchIds])])}
        grow
      />
      <Button label={t('common.done')} onPress={onClose} grow />
    </>
  );
  return (
    <Dialog title={t('setup.thresholds.apply')} hasList footer={footer} onClose={onClose}>
      <SearchField label={t('equipment.search')} value={search} onChange={setSearch} />
      <PagedList
        list={{ ...query, data: matches }}
        getKey={({ id }) => id}
        renderItem={(target) => (
          <ListRow
            title={joinDetails(target.equipment.name, target.equipment.code)}
            subtitle={describeLimits(target)}
            isChecked={checkedIds.has(target.id)}
            onPress={() => togglePoint(target.id)}
          />
        )}
        empty={{
          icon: 'copy',
          title: t('setup.thresholds.noTargetsTitle'),
          message: t('setup.thresholds.noTargetsMessage', { key: point.key }),
        }}
        onClearFilters={search ? () => setSearch('') : undefined}
      />
    </Dialog>
  );
}
