import { useState } from "react";

import { SearchInput } from "@/components/forms/SearchInput";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { OptionRow } from "@/components/ui/OptionRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { StackScreenProps } from "@/navigation/types";
import { useStudentListQuery } from "@/queries/students";
import type { StudentRow } from "@/services/generated/api.schemas";
import { formatAge } from "@/utils/ages";
import { formatCount, joinDetails } from "@/utils/text";

export function PaperConsentSelectionScreen({
  navigation,
}: StackScreenProps<"PaperConsentSelection">) {
  const [searchText, setSearchText] = useState("");
  const [selectedStudents, setSelectedStudents] = useState<StudentRow[]>([]);
  const query = useStudentListQuery("consent_missing", searchText);
  const students = query.data?.students ?? [];
  const selectedIds = new Set(selectedStudents.map(({ id }) => id));
  const unselectedStudents = students.filter(({ id }) => !selectedIds.has(id));

  function toggleStudent(student: StudentRow) {
    const otherStudents = selectedStudents.filter(({ id }) => id !== student.id);
    setSelectedStudents(selectedIds.has(student.id) ? otherStudents : [...otherStudents, student]);
  }

  const selectAllButton = (
    <Button
      label="Select all"
      variant="text"
      isCompact
      disabled={unselectedStudents.length === 0}
      onPress={() => setSelectedStudents([...selectedStudents, ...unselectedStudents])}
    />
  );
  const nextButton = (
    <Button
      label={selectedIds.size > 0 ? `Next: ${formatCount(selectedIds.size, "student")}` : "Next"}
      requiresConnection
      disabled={selectedIds.size === 0}
      onPress={() => navigation.navigate("PaperConsentBatch", { students: selectedStudents })}
    />
  );

  return (
    <Screen
      overline="Step 1 of 2"
      title="Paper consents"
      toolbar={
        <SearchInput label="Search by name" value={searchText} onChangeText={setSearchText} />
      }
      footer={nextButton}
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load the students"
        items={students}
        layout="rows"
        header={
          students.length > 0 && (
            <SectionHeading title="Who has a signed form?" action={selectAllButton} />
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
            title={searchText.trim() === "" ? "No consent is missing" : "No student found"}
            message="Only students whose consent is missing are listed here."
          />
        }
      />
    </Screen>
  );
}
