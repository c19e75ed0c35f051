import { useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";

import { LanguageBoundary } from "@/components/layout/LanguageBoundary";
import { usePhoneLanguageLock } from "@/hooks/phoneLanguage";

export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

/** A boundary around the navigator itself would also discard the stack of open screens. */
function ScreenLayout({ children }: { children: ReactNode }) {
  const routeKey = useRoute().key;
  const isRootScreen = useNavigationState((state) => state.routes[0]?.key === routeKey);
  usePhoneLanguageLock(!isRootScreen);

  return <LanguageBoundary>{children}</LanguageBoundary>;
}
