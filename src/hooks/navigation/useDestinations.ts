import { ROLE_DESTINATIONS, type Destination } from '../../navigation/destinations';
import { useLayout } from '../common/useLayout';
import { useProfile } from '../session/useProfile';

// The fifth tab of a phone is More.
const PHONE_TAB_COUNT = 4;

interface Destinations {
  /** In the rail or the tab bar. */
  visible: Destination[];
  /** Listed under More. */
  overflow: Destination[];
  /** Returns the visible destination that the tab `tabName` belongs to. */
  findActiveDestination: (tabName: string | undefined) => Destination;
}

export function useDestinations(): Destinations {
  const { isTablet } = useLayout();
  const destinations = ROLE_DESTINATIONS[useProfile().role];
  const visible: Destination[] = isTablet
    ? destinations
    : [...destinations.slice(0, PHONE_TAB_COUNT), 'More'];
  return {
    visible,
    overflow: destinations.slice(PHONE_TAB_COUNT),
    findActiveDestination: (tabName = 'Portfolio') =>
      tabName === 'ProjectDashboard'
        ? 'Portfolio'
        : (visible.find((name) => name === tabName) ?? 'More'),
  };
}
