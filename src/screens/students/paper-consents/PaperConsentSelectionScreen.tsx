import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { SearchInput } from "@/components/forms/SearchInput";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { OptionRow } from "@/components/ui/OptionRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { StackScreenProps } from "@/navigation/types";
import { useFetchAllStudents, useStudentListQuery } from "@/queries/students";
import type { StudentRow } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { formatAge } from "@/utils/ages";
import { joinDetails } from "@/utils/text";

// The server's limit for one batch of paper consents.
const MAX_BATCH_SIZE = 500;

export function PaperConsentSelectionScreen({
  navigation,
}: StackScreenProps<"PaperConsentSelection">) {
  const [searchText, setSearchText] = useState("");
  const [selectedStudents, setSelectedStudents] = useState<StudentRow[]>([]);
  const query = useStudentListQuery("consent_missing", searchText);
  const students = query.data?.students ?? [];
  const selectedIds = new Set(selectedStudents.map(({ id }) => id));
  const fetchAllStudents = useFetchAllStudents("consent_missing", selectStudents);

  function selectStudents(addedStudents: StudentRow[]) {
    const selection = [
      ...selectedStudents,
      ...addedStudents.filter(({ id }) => !selectedIds.has(id)),
    ];
    setSelectedStudents(selection.slice(0, MAX_BATCH_SIZE));
    if (selection.length > MAX_BATCH_SIZE) {
      showSnackbar(
        t`You can record ${{ maxCount: MAX_BATCH_SIZE }} at a time. Come back for the rest.`,
      );
    }
  }

  function toggleStudent(student: StudentRow) {
    if (selectedIds.has(student.id)) {
      setSelectedStudents(selectedStudents.filter(({ id }) => id !== student.id));
    } else {
      selectStudents([student]);
    }
  }

  const selectAllButton = (
    <Button
      label={t`Select all`}
      variant="text"
      isCompact
      requiresConnection
      isLoading={fetchAllStudents.isPending}
      onPress={() => fetchAllStudents.mutate(searchText.trim())}
    />
  );
  const nextButton = (
    <Button
      label={formatNextLabel(selectedIds.size)}
      requiresConnection
      disabled={selectedIds.size === 0}
      onPress={() => navigation.navigate("PaperConsentBatch", { students: selectedStudents })}
    />
  );

  return (
    <Screen
      overline={t`Step 1 of 2`}
      title={t`Paper consents`}
      toolbar={
        <SearchInput label={t`Search by name`} value={searchText} onChangeText={setSearchText} />
      }
      footer={nextButton}
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the students`}
        items={students}
        layout="rows"
        header={
          students.length > 0 && (
            <SectionHeading title={t`Who has a signed form?`} action={selectAllButton} />
          )
        }
        renderItem={(student) => (
          <OptionRow
            role="checkbox"
            label={student.name}
            description={joinDetails(formatAge(student.age), ...student.class_names)}
            isSelected={selectedIds.has(student.id)}
            onPress={() => toggleStudent(student)}
          />
        )}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={searchText.trim() === "" ? t`No consent is missing` : t`No student found`}
            message={t`Only students whose consent is missing are listed here.`}
          />
        }
      />
    </Screen>
  );
}

function formatNextLabel(studentCount: number): string {
  return studentCount === 0
    ? t`Next`
    : plural(studentCount, { one: "Next: # student", other: "Next: # students" });
}
