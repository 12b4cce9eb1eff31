import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll } from '../../components/shell';
import { StaffButtons } from '../../components/staff/StaffButtons';
import { StaffDetails } from '../../components/staff/StaffDetails';
import { Card, QueryView } from '../../components/ui';
import { useStaff } from '../../hooks/staff/useStaff';
import type { RouteProps } from '../../navigation/types';

export function StaffDetailScreen({ route }: RouteProps<'StaffDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useStaff(route.params.userId);

  return (
    <Screen
      title={t('staff.detailTitle')}
      footer={query.data && <StaffButtons staff={query.data} />}
    >
      <ScreenScroll layout="form" onRefresh={query.refetch}>
        <QueryView query={query}>
          {(staff) => (
            <Card>
              <StaffDetails staff={staff} />
            </Card>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
