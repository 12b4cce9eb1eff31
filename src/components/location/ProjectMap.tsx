import type { ReactNode } from 'react';

import type { ProjectSummary } from '../../types/api';

export function ProjectMap(_props: {
  projects: readonly ProjectSummary[];
  onOpenProject: (projectId: string) => void;
}): ReactNode {
  return null;
}
