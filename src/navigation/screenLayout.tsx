import type { ReactNode } from "react";

import { LanguageBoundary } from "@/components/layout/LanguageBoundary";

/** A boundary around the navigator itself would also discard the stack of open screens. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <LanguageBoundary>{children}</LanguageBoundary>;
}
