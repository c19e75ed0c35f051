import { plural, t } from "@lingui/core/macro";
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
      const studentCount = values.student_ids.length;
      return writeTimetable({
        overline: courseClass.name,
        title: plural(studentCount, { one: "Enrol # student?", other: "Enrol # students?" }),
        confirmLabel: t`Enrol`,
        write: (params) => enrollStudents(courseClass.id, values, params),
        onSaved: () => {
          showSnackbar(
            plural(studentCount, { one: "# student enrolled", other: "# students enrolled" }),
          );
          closeScreen();
        },
      });
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "student_ids" });
  const { value: selectedIds, onChange } = field;
  const errorMessage = fieldState.error?.message;

  const toolbar = (
    <>
      <SearchInput label={t`Search by name`} value={searchText} onChangeText={setSearchText} />
      {errorMessage && <ErrorBanner message={errorMessage} />}
    </>
  );
  const noMatchState = (
    <EmptyState
      icon="magnify"
      title={t`No match`}
      message={t`Check the spelling. Students who are already in this class are not listed.`}
    />
  );
  const noStudentsState = (
    <EmptyState
      icon="account-group-outline"
      title={t`Nobody left to enrol`}
      message={t`Add new students under Students first.`}
      action={
        <Button
          label={t`Go to Students`}
          variant="secondary"
          onPress={() => popToScreen("Tabs", { screen: "Students" })}
        />
      }
    />
  );

  return (
    <FormLayout
      overline={courseClass.name}
      title={t`Enrol students`}
      toolbar={toolbar}
      form={form}
      hasOfflineBanner
      submitLabel={formatSubmitLabel(selectedIds.length)}
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the students`}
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

function formatSubmitLabel(studentCount: number): string {
  return studentCount === 0
    ? t`Enrol`
    : plural(studentCount, { one: "Enrol # student", other: "Enrol # students" });
}
