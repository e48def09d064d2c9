import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const removalActionTypes = ['GO_BACK', 'POP', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

/** An action with a `target`, such as the native back gesture's, applies to its own route. */
const isStaleRemoval = (state: NavigationState, { type, source, target }: NavigationAction) =>
  removalActionTypes.includes(type) &&
  target === undefined &&
  source !== undefined &&
  source !== state.routes[state.index]?.key;

/**
 * A stack applies `goBack` or `replace` to its top route, whichever route called it. Without this
 * override, a save that finishes after the user has left its screen would remove another screen.
 */
export function ignoreStaleRemovals<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      isStaleRemoval(state, action) ? state : router.getStateForAction(state, action, options),
  };
}
