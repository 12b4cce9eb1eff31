import { use, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { ContentInsetContext } from './ContentInsetContext';
import { useAsyncHandler } from '../../hooks/common/useAsyncHandler';
import { useLayout } from '../../hooks/common/useLayout';
import { sizes } from '../../theme';
import { Column } from '../ui';

interface Props {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** `form` centres the content at a readable width. `pane` is for the detail beside a list. */
  layout?: 'full' | 'form' | 'pane';
}

/** The scrolling content of a screen, as a column with the standard padding and gaps. */
export function ScreenScroll({ children, onRefresh, layout = 'full' }: Props): ReactNode {
  const { gutter, isTablet } = useLayout();
  const paddingTop = use(ContentInsetContext);
  const [refresh, isRefreshing] = useAsyncHandler(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={[
        styles.grow,
        { paddingTop, paddingBottom: gutter, paddingHorizontal: layout === 'pane' ? 0 : gutter },
      ]}
    >
      <Column
        gap={isTablet && layout !== 'pane' ? 'lg' : 'md'}
        style={[styles.grow, layout === 'form' && styles.form]}
      >
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  form: { width: '100%', maxWidth: sizes.form, alignSelf: 'center' },
});
