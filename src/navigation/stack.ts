import { createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { StackRoutes } from "./types";

export const Stack = createNativeStackNavigator<StackRoutes>();

export const navigationRef = createNavigationContainerRef<StackRoutes>();
