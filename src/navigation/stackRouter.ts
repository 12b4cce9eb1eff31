import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const TOP_SCREEN_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * A stack applies these actions to its top screen, whichever screen sent them. A form that the user
 * left during its submit would close another screen, so only the top screen's are accepted.
 */
export function ignoreStaleActions<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isStale =
        TOP_SCREEN_ACTION_TYPES.includes(action.type) &&
        action.source !== undefined &&
        action.source !== state.routes[state.index]?.key;
      return isStale ? state : router.getStateForAction(state, action, options);
    },
  };
}
