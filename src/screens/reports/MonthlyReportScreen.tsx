import type { ReactNode } from 'react';

export function MonthlyReportScreen(): ReactNode {
  return null;
}
