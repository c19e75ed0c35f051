import { msg, plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { SearchInput } from "@/components/forms/SearchInput";
import { SettingsButton } from "@/components/layout/HeaderButtons";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import type { Option } from "@/components/ui/Chip";
import { FilterChips } from "@/components/ui/FilterChips";
import { IconButton } from "@/components/ui/IconButton";
import { useAcademy, useIsAdmin } from "@/hooks/account";
import type { TabScreenProps } from "@/navigation/types";
import { useStudentListQuery } from "@/queries/students";
import type { ListStudentsFilter, StudentCounts } from "@/services/generated/api.schemas";
import { formatNumber, joinDetails } from "@/utils/text";

import { RosterActions } from "./RosterActions";
import { StudentListEmptyState } from "./StudentListEmptyState";
import { StudentListRow } from "./StudentListRow";

const COUNTED_FILTERS = [
  { value: "needs_attention", label: msg`Needs attention` },
  { value: "consent_missing", label: msg`No consent` },
  { value: "no_guardian", label: msg`No guardian` },
  { value: "archived", label: msg`Archived` },
] as const;

export function StudentsScreen({ navigation }: TabScreenProps<"Students">) {
  const academy = useAcademy();
  const isAdmin = useIsAdmin();
  const [filter, setFilter] = useState<ListStudentsFilter>("all");
  const [searchText, setSearchText] = useState("");
  const query = useStudentListQuery(filter, searchText);
  const counts = query.data?.counts;

  const addButton = (
    <IconButton
      icon="plus"
      aria-label={t`Add a student`}
      requiresConnection
      onPress={() => navigation.navigate("NewStudent")}
    />
  );
  const importButton = (
    <IconButton
      icon="file-upload-outline"
      aria-label={t`Import students`}
      requiresConnection
      onPress={() => navigation.navigate("RosterImport")}
    />
  );
  const toolbar = (
    <>
      <SearchInput label={t`Search by name`} value={searchText} onChangeText={setSearchText} />
      <FilterChips
        aria-label={t({ message: "Show", context: "filter of a list" })}
        options={buildFilterOptions(counts)}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      overline={
        counts
          ? plural({ studentCount: counts.all }, { one: "# student", other: "# students" })
          : academy.name
      }
      title={t`Students`}
      leading={isAdmin ? importButton : null}
      trailing={isAdmin ? addButton : <SettingsButton />}
      toolbar={toolbar}
    >
      <QueryList
        // Another filter or search starts at the top of the list.
        key={query.data?.listKey}
        query={query}
        errorTitle={t`We couldn’t load the students`}
        items={query.data?.students}
        layout="rows"
        header={isAdmin && Boolean(counts?.all) && searchText === "" && <RosterActions />}
        renderItem={(student) => <StudentListRow student={student} />}
        emptyState={<StudentListEmptyState filter={filter} searchText={searchText} />}
      />
    </Screen>
  );
}

function buildFilterOptions(counts?: StudentCounts): Option<ListStudentsFilter>[] {
  const countedOptions = COUNTED_FILTERS.map(({ value, label }) => {
    const count = counts?.[value] ?? 0;
    return { value, label: joinDetails(t(label), count > 0 && formatNumber(count)) };
  });
  return [{ value: "all", label: t`All` }, ...countedOptions];
}
