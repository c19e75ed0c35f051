import { useNavigation } from "@react-navigation/native";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { IconButton } from "@/components/ui/IconButton";
import { useToday } from "@/hooks/academyTime";
import type { ScreenQuery } from "@/hooks/screenQuery";
import { useSheetDraft } from "@/queries/gradingDraft";
import type { Grading, GradingClass, GradingSheet } from "@/services/generated/api.schemas";
import { getSheetKey, saveDraft } from "@/state/gradingStore";
import { formatRelativeDay } from "@/utils/dates";
import { type DraftRow, setStudentValues } from "@/utils/grading/draft";
import { setAttitude } from "@/utils/grading/entryValues";
import { joinDetails } from "@/utils/text";

import { describeOwnUnit } from "../gradingText";
import { DiscardDraftButton } from "./DiscardDraftButton";
import { ExcludedStudents } from "./ExcludedStudents";
import { PublishFooter } from "./PublishFooter";
import { SheetEmptyState } from "./SheetEmptyState";
import { SheetHeader } from "./SheetHeader";
import { StudentCard } from "./StudentCard";

interface SheetViewProps {
  query: ScreenQuery<Grading>;
  sheet: GradingSheet;
  classes: GradingClass[];
}

export function SheetView({ query, sheet, classes }: SheetViewProps) {
  const navigation = useNavigation();
  const today = useToday();
  const sheetDraft = useSheetDraft(sheet);
  const { draft, rows, includedRows, isStored, hasConflict } = sheetDraft;
  const classId = sheet.class_id;

  function renderCard(row: DraftRow) {
    return (
      <StudentCard
        row={row}
        unitDescription={describeOwnUnit(sheet, row.values.units[0]?.unit_id)}
        hasConflict={hasConflict(row)}
        onPress={() =>
          navigation.navigate("GradingStudent", { ...getSheetKey(sheet), studentId: row.id })
        }
        onAttitudeChange={(attitude) =>
          saveDraft(
            sheet,
            setStudentValues(draft, { ...row, values: setAttitude(row.values, attitude) }),
          )
        }
      />
    );
  }

  return (
    <Screen
      title="Grading"
      overline={joinDetails(sheet.class_name, formatRelativeDay(sheet.date, today))}
      leading={
        <IconButton
          icon="swap-horizontal"
          aria-label="Change class or date"
          onPress={() => navigation.navigate("GradingSelection", { classes, classId })}
        />
      }
      trailing={
        <IconButton
          icon="history"
          aria-label="History"
          onPress={() => navigation.navigate("GradeHistory", { classId })}
        />
      }
      footer={includedRows.length > 0 && <PublishFooter sheetDraft={sheetDraft} />}
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load your class"
        layout="cards"
        items={includedRows}
        renderItem={renderCard}
        header={<SheetHeader sheetDraft={sheetDraft} />}
        emptyState={<SheetEmptyState sheet={sheet} hasStudents={rows.length > 0} />}
        footer={
          <>
            <ExcludedStudents sheetDraft={sheetDraft} />
            {isStored && <DiscardDraftButton sheet={sheet} />}
          </>
        }
      />
    </Screen>
  );
}
