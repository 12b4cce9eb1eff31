import type { ReactNode } from 'react';

export function RoundsTodayCard(_props: { projectId: string }): ReactNode {
  return null;
}
