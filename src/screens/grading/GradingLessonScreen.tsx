import { BackButton } from "@/components/layout/HeaderButtons";
import type { StackScreenProps } from "@/navigation/types";

import { SheetView } from "./sheet/SheetView";
import { SheetLoader } from "./SheetLoader";

/** The sheet of one lesson, above the list from which it was opened. */
export function GradingLessonScreen({ route }: StackScreenProps<"GradingLesson">) {
  return (
    <SheetLoader sheetKey={route.params}>
      {(sheet, query) => <SheetView query={query} sheet={sheet} leading={<BackButton />} />}
    </SheetLoader>
  );
}
