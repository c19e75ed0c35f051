import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useIsAdmin } from "@/hooks/account";
import type { ListStudentsFilter } from "@/services/generated/api.schemas";

const EMPTY_STATES: Record<ListStudentsFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: "account-group-outline",
    title: "No students yet",
    message: "Students appear here once an admin adds them.",
  },
  needs_attention: {
    icon: "check-decagram-outline",
    title: "Nobody needs attention",
    message:
      "Students appear here for missing consent or feedback, repeated absences, a low score or attitude, or many lessons on one unit.",
  },
  consent_missing: {
    icon: "shield-check-outline",
    title: "No consent is missing",
    message: "Students appear here until a guardian agrees, in the app or on paper.",
  },
  no_guardian: {
    icon: "account-child-outline",
    title: "Nobody is waiting for a guardian",
    message: "Students appear here until a guardian enters their invite code.",
  },
  archived: {
    icon: "archive-outline",
    title: "No archived students",
    message: "Students who have left appear here, with their history.",
  },
};

interface StudentListEmptyStateProps {
  filter: ListStudentsFilter;
  searchText: string;
}

export function StudentListEmptyState({ filter, searchText }: StudentListEmptyStateProps) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  if (searchText.trim() !== "") {
    return (
      <EmptyState
        icon="account-search-outline"
        title="No student found"
        message="Check the spelling, or try another filter."
      />
    );
  }
  if (filter === "all" && isAdmin) {
    return (
      <EmptyState
        {...EMPTY_STATES.all}
        message="Add your students, then invite their parents."
        action={
          <>
            <Button
              label="Add a student"
              icon="plus"
              requiresConnection
              onPress={() => navigation.navigate("NewStudent")}
            />
            <Button
              label="Import a roster"
              icon="file-upload-outline"
              variant="secondary"
              requiresConnection
              onPress={() => navigation.navigate("RosterImport")}
            />
          </>
        }
      />
    );
  }
  return <EmptyState {...EMPTY_STATES[filter]} />;
}
