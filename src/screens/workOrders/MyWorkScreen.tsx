import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenScroll, StatusBanners } from '../../components/shell';
import { ContentInsetContext } from '../../components/shell/ContentInsetContext';
import { Card, EmptyState, QueryView, ResponsiveColumns } from '../../components/ui';
import { AgendaSection } from '../../components/workOrders/AgendaSection';
import { ConflictNotices } from '../../components/workOrders/ConflictNotices';
import { MyWorkHeader } from '../../components/workOrders/MyWorkHeader';
import { OfflineStatusCard } from '../../components/workOrders/OfflineStatusCard';
import { RunningOrderCard } from '../../components/workOrders/RunningOrderCard';
import { useLayout } from '../../hooks/common/useLayout';
import { useMyAgenda } from '../../hooks/workOrders/useMyAgenda';
import { colors } from '../../theme';

export function MyWorkScreen(): ReactNode {
  const { t } = useTranslation();
  const { gutter, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const query = useMyAgenda();

  return (
    <View style={[styles.screen, isTablet && { paddingBottom: insets.bottom }]}>
      <MyWorkHeader agenda={query.data} />
      <StatusBanners />
      <ContentInsetContext value={gutter}>
        <ScreenScroll onRefresh={query.refetch}>
          <QueryView query={query}>
            {({ runningOrders, nextItems, claimableItems }) => (
              <ResponsiveColumns
                first={
                  <>
                    <ConflictNotices />
                    {runningOrders.map((workOrder) => (
                      <RunningOrderCard key={workOrder.id} workOrder={workOrder} />
                    ))}
                    <AgendaSection title={t('workOrders.myWork.upNext')} items={nextItems} />
                    {runningOrders.length + nextItems.length === 0 && (
                      <Card>
                        <EmptyState
                          icon="checkmark-circle"
                          tone="normal"
                          title={t('workOrders.myWork.emptyTitle')}
                          message={t('workOrders.myWork.emptyMessage')}
                        />
                      </Card>
                    )}
                  </>
                }
                second={
                  <>
                    <OfflineStatusCard />
                    <AgendaSection
                      title={t('workOrders.myWork.claimable')}
                      items={claimableItems}
                    />
                  </>
                }
              />
            )}
          </QueryView>
        </ScreenScroll>
      </ContentInsetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
