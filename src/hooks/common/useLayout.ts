import { useWindowDimensions } from 'react-native';

import { breakpoints, spacing } from '../../theme';

// A phone in landscape is wide enough for the rail, but not tall enough.
const MIN_TABLET_HEIGHT = 500;

interface Layout {
  /** The window has room for the rail. */
  isTablet: boolean;
  /** The window has room for a list beside its detail. */
  isWide: boolean;
  /** The padding between a screen's content and its edges. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= breakpoints.tablet && height >= MIN_TABLET_HEIGHT;
  return {
    isTablet,
    isWide: isTablet && width >= breakpoints.wide,
    gutter: isTablet ? spacing.xl : spacing.lg,
  };
}
