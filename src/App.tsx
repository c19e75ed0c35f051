import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { type Adapters, AdaptersContext } from "@/adapters/AdaptersContext";
import { LanguageBoundary } from "@/components/layout/LanguageBoundary";
import { ConfirmationHost } from "@/components/ui/ConfirmationHost";
import { SnackbarHost } from "@/components/ui/SnackbarHost";
import { useStartup } from "@/hooks/startup";
import { useSystemTheme } from "@/hooks/systemTheme";
import { RootNavigator } from "@/navigation/RootNavigator";
import { navigationRef } from "@/navigation/stack";
import { CrashScreen } from "@/screens/app-errors/CrashScreen";
import { queryClient } from "@/services/queryClient";
import { useSessionStore } from "@/state/sessionStore";

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
  /** Rendered over the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ apiUrl, adapters, children }: AppProps) {
  const isReady = useStartup(apiUrl, adapters);
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const theme = useSystemTheme();
  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              {/* Cached data that caused the error would cause it again. */}
              <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
                {/* The key discards the navigation state when a session starts or ends. */}
                <NavigationContainer
                  key={String(isSignedIn)}
                  ref={navigationRef}
                  theme={theme.navigation}
                >
                  <PaperProvider theme={theme}>
                    <StatusBar style="auto" />
                    <RootNavigator isSignedIn={isSignedIn} />
                    {children}
                    <SnackbarHost />
                    <LanguageBoundary>
                      <ConfirmationHost />
                    </LanguageBoundary>
                  </PaperProvider>
                </NavigationContainer>
              </ErrorBoundary>
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
