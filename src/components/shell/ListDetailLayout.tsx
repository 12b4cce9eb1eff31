import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContentInsetContext } from './ContentInsetContext';
import { useLayout } from '../../hooks/common/useLayout';
import { sizes } from '../../theme';
import { Column, Row } from '../ui';

interface Props {
  /** The filters and the `PagedList`. */
  children: ReactNode;
  /** Shown beside the list in a wide window. In a narrower one, the screen pushes the detail. */
  detail?: ReactNode;
}

export function ListDetailLayout({ children, detail }: Props): ReactNode {
  const { isWide, gutter } = useLayout();
  const paddingTop = use(ContentInsetContext);
  const hasDetail = isWide && Boolean(detail);

  return (
    <Row gap="lg" align="stretch" grow style={{ paddingHorizontal: gutter, paddingTop }}>
      <Column gap="sm" grow={!hasDetail} style={hasDetail && styles.listPane}>
        {children}
      </Column>
      {hasDetail && <Column grow>{detail}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  listPane: { width: sizes.listPane },
});
