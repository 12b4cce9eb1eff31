import type { ReactNode } from 'react';

import { Card, Column, SectionHeader } from '../ui';

/** A card of related fields in a `FormScreen`. */
export function FormSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      {title !== undefined && <SectionHeader title={title} />}
      <Column gap="lg">{children}</Column>
    </Card>
  );
}
