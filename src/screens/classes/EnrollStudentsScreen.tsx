import { useState } from "react";
import { useController } from "react-hook-form";

import { FormLayout } from "@/components/forms/FormScreen";
import { SearchInput } from "@/components/forms/SearchInput";
import { QueryList } from "@/components/layout/QueryList";
import { EmptyState } from "@/components/states/EmptyState";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { useTimetableWrite } from "@/components/timetable/useTimetableWrite";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { OptionRow } from "@/components/ui/OptionRow";
import { useToday } from "@/hooks/academyTime";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useEnrollableStudentsQuery } from "@/queries/classes";
import { enrollStudents } from "@/queries/enrollments";
import { showSnackbar } from "@/state/snackbarStore";
import { formatBirthDate } from "@/utils/ages";
import { toggleItem } from "@/utils/arrays";
import { matchesSearch } from "@/utils/search";
import { formatCount } from "@/utils/text";

import { EnrollmentFields, enrollmentSchema } from "./EnrollmentFields";

export function EnrollStudentsScreen({ route }: StackScreenProps<"EnrollStudents">) {
  const { closeScreen, popToScreen } = useScreenExit();
  const { courseClass } = route.params;
  const query = useEnrollableStudentsQuery(courseClass.id);
  const [searchText, setSearchText] = useState("");
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const form = useApiForm({
    schema: enrollmentSchema,
    defaultValues: { student_ids: [], started_at: useToday() },
    onSubmit: (values) => {
      const studentCount = formatCount(values.student_ids.length, "student");
      return writeTimetable({
        overline: courseClass.name,
        title: `Enrol ${studentCount}?`,
        confirmLabel: "Enrol",
        write: (params) => enrollStudents(courseClass.id, values, params),
        onSaved: () => {
          showSnackbar(`${studentCount} enrolled`);
          closeScreen();
        },
      });
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "student_ids" });
  const { value: selectedIds, onChange } = field;
  const errorMessage = fieldState.error?.message;
  const submitLabel =
    selectedIds.length > 0 ? `Enrol ${formatCount(selectedIds.length, "student")}` : "Enrol";

  const toolbar = (
    <>
      <SearchInput label="Search by name" value={searchText} onChangeText={setSearchText} />
      {errorMessage && <ErrorBanner message={errorMessage} />}
    </>
  );
  const noMatchState = (
    <EmptyState
      icon="magnify"
      title="No match"
      message="Check the spelling. Students who are already in this class are not listed."
    />
  );
  const noStudentsState = (
    <EmptyState
      icon="account-group-outline"
      title="Nobody left to enrol"
      message="Add new students under Students first."
      action={
        <Button
          label="Go to Students"
          variant="secondary"
          onPress={() => popToScreen("Tabs", { screen: "Students" })}
        />
      }
    />
  );

  return (
    <FormLayout
      overline={courseClass.name}
      title="Enrol students"
      toolbar={toolbar}
      form={form}
      hasOfflineBanner
      submitLabel={submitLabel}
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load the students"
        items={query.data?.filter((student) => matchesSearch(student.name, searchText))}
        layout="rows"
        header={<EnrollmentFields form={form} classId={courseClass.id} />}
        renderItem={(student) => (
          <OptionRow
            role="checkbox"
            label={student.name}
            description={formatBirthDate(student.birth_date)}
            isSelected={selectedIds.includes(student.id)}
            trailing={<Avatar name={student.name} size={40} />}
            onPress={() => onChange(toggleItem(selectedIds, student.id))}
          />
        )}
        emptyState={searchText === "" ? noStudentsState : noMatchState}
      />
      {changeSheet}
    </FormLayout>
  );
}
