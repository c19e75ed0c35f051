import { KeypadScreen } from "@/screens/kiosk/KeypadScreen";
import { RevokedKioskScreen } from "@/screens/kiosk/RevokedKioskScreen";
import { useSessionStore } from "@/state/sessionStore";

import { renderScreenLayout } from "./screenLayout";
import { Stack } from "./stack";

export function KioskNavigator() {
  const isRevoked = useSessionStore((state) => state.isKioskRevoked);
  // A tablet's stand can hold it either way, although the rest of the app is in portrait.
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, orientation: "all" }}
    >
      {isRevoked ? (
        <Stack.Screen name="RevokedKiosk" component={RevokedKioskScreen} />
      ) : (
        <Stack.Screen name="Keypad" component={KeypadScreen} />
      )}
    </Stack.Navigator>
  );
}
