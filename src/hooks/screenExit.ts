import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";

import type { StackRoutes } from "@/navigation/types";

/**
 * Returns functions that close the calling screen, and do nothing if it is already closed. The
 * methods of `navigation` close the top screen instead, which can change during a request.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  function dispatchExit(action: NavigationAction) {
    const state = navigation.getState();
    if (state?.routes.some((route) => route.key === routeKey)) {
      navigation.dispatch({ ...action, source: routeKey, target: state.key });
    }
  }

  function closeScreen() {
    dispatchExit(CommonActions.goBack());
  }

  function replaceScreen<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) {
    dispatchExit(StackActions.replace(name, params));
  }

  function popToScreen<Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) {
    dispatchExit(StackActions.popTo(name, params));
  }

  return { closeScreen, replaceScreen, popToScreen };
}
