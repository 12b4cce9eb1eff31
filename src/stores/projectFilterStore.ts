import { create } from 'zustand';

/** The project that the lists show. Without one they show all of the user's projects. */
export const useProjectFilterStore = create<{ projectId?: string }>(() => ({}));

export function setProjectFilter(projectId: string | undefined): void {
  useProjectFilterStore.setState({ projectId });
}
