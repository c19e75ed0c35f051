import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";

import { QueryFallback } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import type { SheetKey } from "@/drafts/store";
import type { ScreenQuery } from "@/hooks/screenQuery";
import { useGradingQuery } from "@/queries/grading";
import type { Grading, GradingSheet } from "@/services/generated/api.schemas";

interface SheetLoaderProps {
  sheetKey: SheetKey;
  children: (sheet: GradingSheet, query: ScreenQuery<Grading>) => ReactNode;
}

/** Renders a loading or error screen until the sheet is available. */
export function SheetLoader({ sheetKey, children }: SheetLoaderProps) {
  const query = useGradingQuery(sheetKey);
  if (query.lastData?.sheet) {
    return children(query.lastData.sheet, query);
  }
  return (
    <Screen title={t`Grading`}>
      <QueryFallback query={query} errorTitle={t`We couldn’t load this class`} />
    </Screen>
  );
}
