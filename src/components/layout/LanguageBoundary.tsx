import { Fragment, type ReactNode } from "react";

import { useLanguage } from "@/state/languageStore";

/** Remounts `children` when the language changes, because they memoize the results of `t`. */
export function LanguageBoundary({ children }: { children: ReactNode }) {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}
