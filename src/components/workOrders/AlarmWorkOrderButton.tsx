import type { ReactNode } from 'react';

import type { AlarmRead } from '../../types/api';

export function AlarmWorkOrderButton(_props: { alarm: AlarmRead }): ReactNode {
  return null;
}
