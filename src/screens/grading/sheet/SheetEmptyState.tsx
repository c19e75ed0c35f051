import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useIsAdmin } from "@/hooks/account";
import type { GradingSheet } from "@/services/generated/api.schemas";

interface SheetEmptyStateProps {
  sheet: GradingSheet;
  hasStudents: boolean;
}

export function SheetEmptyState({ sheet, hasStudents }: SheetEmptyStateProps) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const courseClass = { id: sheet.class_id, name: sheet.class_name };
  if (hasStudents) {
    return (
      <EmptyState
        icon="account-plus-outline"
        title={t`Nobody to grade yet`}
        message={t`Add a student from the list below to record results for this day.`}
      />
    );
  }
  return (
    <EmptyState
      icon="account-group-outline"
      title={t`No students in this class`}
      message={t`Students appear here once an admin has enrolled them.`}
      action={
        isAdmin && (
          <Button
            label={t`Enrol students`}
            onPress={() => navigation.navigate("EnrollStudents", { courseClass })}
          />
        )
      }
    />
  );
}
