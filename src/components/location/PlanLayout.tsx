import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { ContentInsetContext } from '../shell/ContentInsetContext';
import { Column } from '../ui';

const PANEL_WIDTH = 350;

interface Props {
  /** A plan or a section. It stays outside any scroll view, so that a drag on it pans. */
  drawing: ReactNode;
  /** The panel, which does its own scrolling. */
  children: ReactNode;
  /** `pane` is for the detail beside a list. */
  layout?: 'full' | 'pane';
}

/** A drawing with a panel: beside it in a landscape window, and below it otherwise. */
export function PlanLayout({ drawing, children, layout = 'full' }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const { isTablet, gutter } = useLayout();
  const paddingTop = use(ContentInsetContext);
  const isRow = layout === 'full' && width > height;

  return (
    <Column
      gap={isTablet && layout === 'full' ? 'lg' : 'md'}
      grow
      style={[layout === 'full' && { paddingHorizontal: gutter, paddingTop }, isRow && styles.row]}
    >
      <View style={[{ flex: isTablet || isRow ? 1.1 : 0.7 }, isRow && { paddingBottom: gutter }]}>
        {drawing}
      </View>
      <Column grow={!isRow} style={isRow && styles.sidePanel}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sidePanel: { width: PANEL_WIDTH },
});
