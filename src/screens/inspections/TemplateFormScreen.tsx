import type { ReactNode } from 'react';

export function TemplateFormScreen(): ReactNode {
  return null;
}
