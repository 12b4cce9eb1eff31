import type { ReactNode } from 'react';

export function SetupGuide(_props: { projectId: string }): ReactNode {
  return null;
}
