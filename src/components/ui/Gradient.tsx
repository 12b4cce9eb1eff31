import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { gradients } from '../../theme';

const DIRECTIONS = {
  vertical: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  diagonal: { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
};

interface Props extends ViewProps {
  name?: keyof typeof gradients;
  direction?: keyof typeof DIRECTIONS;
}

export function Gradient({ name = 'ocean', direction = 'diagonal', ...props }: Props): ReactNode {
  return <LinearGradient colors={gradients[name]} {...DIRECTIONS[direction]} {...props} />;
}
