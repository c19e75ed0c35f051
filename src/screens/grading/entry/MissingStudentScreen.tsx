import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";

export function MissingStudentScreen({ className }: { className: string }) {
  return (
    <Screen title={t`Grading`} overline={className}>
      <ScrollBody>
        <EmptyState
          icon="account-off-outline"
          title={t`No longer in this class`}
          message={t`An admin can enrol the student again under Students.`}
        />
      </ScrollBody>
    </Screen>
  );
}
