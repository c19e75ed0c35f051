import { LanguageBoundary } from "@/components/layout/LanguageBoundary";
import { UpdateRequiredScreen } from "@/screens/app-errors/UpdateRequiredScreen";
import { useConnectionStore } from "@/state/connectionStore";
import { useSessionStore } from "@/state/sessionStore";

import { KioskNavigator } from "./KioskNavigator";
import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const isAppOutdated = useConnectionStore((state) => state.isAppOutdated);
  const isKiosk = useSessionStore((state) => state.kioskToken !== null);
  if (isAppOutdated) {
    return (
      <LanguageBoundary>
        <UpdateRequiredScreen />
      </LanguageBoundary>
    );
  }
  if (isKiosk) {
    return <KioskNavigator />;
  }
  return isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />;
}
