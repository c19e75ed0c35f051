import { PasskeysScreen } from "@/screens/passkeys/PasskeysScreen";

import { Stack } from "../stack";

export type PasskeysRoutes = {
  Passkeys: undefined;
};

export const passkeysRoutes = <Stack.Screen name="Passkeys" component={PasskeysScreen} />;
