import type { ReactNode } from 'react';

export function EnergySettingsScreen(): ReactNode {
  return null;
}
