import { msg, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useIsAdmin } from "@/hooks/account";
import type { ListStudentsFilter } from "@/services/generated/api.schemas";

const EMPTY_STATES = {
  all: {
    icon: "account-group-outline",
    title: msg`No students yet`,
    message: msg`Students appear here once an admin adds them.`,
  },
  needs_attention: {
    icon: "check-decagram-outline",
    title: msg`Nobody needs attention`,
    message: msg`Students appear here for missing consent or feedback, repeated absences, a low score or attitude, or many lessons on one unit.`,
  },
  consent_missing: {
    icon: "shield-check-outline",
    title: msg`No consent is missing`,
    message: msg`Students appear here until a guardian agrees, in the app or on paper.`,
  },
  no_guardian: {
    icon: "account-child-outline",
    title: msg`Nobody is waiting for a guardian`,
    message: msg`Students appear here until a guardian enters their invite code.`,
  },
  archived: {
    icon: "archive-outline",
    title: msg`No archived students`,
    message: msg`Students who have left appear here, with their history.`,
  },
} as const;

interface StudentListEmptyStateProps {
  filter: ListStudentsFilter;
  searchText: string;
}

export function StudentListEmptyState({ filter, searchText }: StudentListEmptyStateProps) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { icon, title, message } = EMPTY_STATES[filter];
  if (searchText.trim() !== "") {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t`No student found`}
        message={t`Check the spelling, or try another filter.`}
      />
    );
  }
  if (filter === "all" && isAdmin) {
    return (
      <EmptyState
        icon={icon}
        title={t(title)}
        message={t`Add your students, then invite their parents.`}
        action={
          <>
            <Button
              label={t`Add a student`}
              icon="plus"
              requiresConnection
              onPress={() => navigation.navigate("NewStudent")}
            />
            <Button
              label={t`Import a roster`}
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
  return <EmptyState icon={icon} title={t(title)} message={t(message)} />;
}
