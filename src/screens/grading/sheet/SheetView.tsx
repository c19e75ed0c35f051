import { describeSheet } from "../gradingText";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { IconButton } from "@/components/ui/IconButton";
import { getSheetKey } from "@/drafts/store";
import { useToday } from "@/hooks/academyTime";
import type { ScreenQuery } from "@/hooks/screenQuery";
import { useSheetDraft } from "@/queries/sheetDraft";
import type { Grading, GradingSheet } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { DiscardDraftButton } from "../DiscardDraftButton";
import { PublishFooter } from "../PublishFooter";
import { ExcludedStudents } from "./ExcludedStudents";
import { SheetEmptyState } from "./SheetEmptyState";
import { SheetHeader } from "./SheetHeader";
import { StudentRow } from "./StudentRow";

interface SheetViewProps {
  query: ScreenQuery<Grading>;
  sheet: GradingSheet;
  /** The header's first button. */
  leading: ReactNode;
}

export function SheetView({ query, sheet, leading }: SheetViewProps) {
  const navigation = useNavigation();
  const today = useToday();
  const sheetDraft = useSheetDraft(sheet);
  const { rows, includedRows, draft, hasChanges } = sheetDraft;
  const classId = sheet.class_id;

  function openStudent(studentId: string, fieldErrors?: Record<string, string>) {
    navigation.navigate("GradingStudent", { ...getSheetKey(sheet), studentId, fieldErrors });
  }

  return (
    <Screen
      title={t`Grading`}
      overline={describeSheet(sheet, today)}
      leading={leading}
      trailing={
        <IconButton
          icon="history"
          aria-label={t({ message: "History", context: "published grades" })}
          onPress={() => navigation.navigate("GradeHistory", { classId })}
        />
      }
      footer={
        (includedRows.length > 0 || hasChanges) && (
          <PublishFooter sheetDraft={sheetDraft} onInvalidStudent={openStudent} />
        )
      }
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load your class`}
        layout="rows"
        hasInputs
        items={includedRows}
        renderItem={(row) => (
          // Without the key, the list would reuse a focused input for another student.
          <StudentRow
            key={row.id}
            sheetDraft={sheetDraft}
            row={row}
            onOpen={() => openStudent(row.id)}
          />
        )}
        header={<SheetHeader sheetDraft={sheetDraft} />}
        emptyState={<SheetEmptyState sheet={sheet} hasStudents={rows.length > 0} />}
        footer={
          <View style={styles.footer}>
            <ExcludedStudents sheetDraft={sheetDraft} />
            {draft.publishId !== undefined && <DiscardDraftButton sheetDraft={sheetDraft} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
