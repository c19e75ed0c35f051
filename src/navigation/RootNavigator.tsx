import { UpdateRequiredScreen } from "@/screens/app-errors/UpdateRequiredScreen";
import { useConnectionStore } from "@/state/connectionStore";

import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const isAppOutdated = useConnectionStore((state) => state.isAppOutdated);
  if (isAppOutdated) {
    return <UpdateRequiredScreen />;
  }
  return isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />;
}
