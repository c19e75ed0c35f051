import type { NavigationAction, NavigationState, Router } from "@react-navigation/native";

const CLOSING_ACTION_TYPES = ["GO_BACK", "POP_TO", "REPLACE"];

/**
 * Applies a closing action to the screen that dispatched it, and ignores it if that screen is
 * already closed. By default it applies to the top screen, which can change during a request.
 */
export function extendStackRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.source !== undefined && CLOSING_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, { ...action, target: state.key }, options) ?? state;
      }
      return router.getStateForAction(state, action, options);
    },
  };
}
