import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { colors } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 20, color = colors.textSecondary }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
