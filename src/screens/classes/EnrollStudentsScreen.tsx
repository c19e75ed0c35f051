import { useState } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormLayout } from "@/components/forms/FormScreen";
import { SearchInput } from "@/components/forms/SearchInput";
import { QueryList } from "@/components/layout/QueryList";
import { EmptyState } from "@/components/states/EmptyState";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { OptionRow } from "@/components/ui/OptionRow";
import { useToday } from "@/hooks/academyTime";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { enrollStudents, useEnrollableStudentsQuery } from "@/queries/classes";
import { showSnackbar } from "@/state/snackbarStore";
import { toggleItem } from "@/utils/arrays";
import { formatFullDate } from "@/utils/dates";
import { matchesSearch } from "@/utils/search";
import { formatCount } from "@/utils/text";

const enrollmentSchema = z.object({
  student_ids: z.array(z.string()).min(1, "Choose at least one student."),
  started_at: z.string(),
});

export function EnrollStudentsScreen({ route }: StackScreenProps<"EnrollStudents">) {
  const { closeScreen, popToScreen } = useScreenExit();
  const { courseClass } = route.params;
  const query = useEnrollableStudentsQuery(courseClass.id);
  const [searchText, setSearchText] = useState("");
  const form = useApiForm({
    schema: enrollmentSchema,
    defaultValues: { student_ids: [], started_at: useToday() },
    onSubmit: async (values) => {
      await enrollStudents(courseClass.id, values);
      showSnackbar(`${formatCount(values.student_ids.length, "student")} enrolled`);
      closeScreen();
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
        header={
          <DateTimeField control={form.control} name="started_at" label="First day" mode="date" />
        }
        renderItem={(student) => (
          <OptionRow
            role="checkbox"
            label={student.name}
            description={`Born ${formatFullDate(student.birth_date)}`}
            isSelected={selectedIds.includes(student.id)}
            trailing={<Avatar name={student.name} size={40} />}
            onPress={() => onChange(toggleItem(selectedIds, student.id))}
          />
        )}
        emptyState={searchText === "" ? noStudentsState : noMatchState}
      />
    </FormLayout>
  );
}
