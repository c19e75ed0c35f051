import { plural, t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useScreenExit } from "@/hooks/screenExit";
import { useInviteGroup } from "@/queries/invitations";
import type { RosterImportResult } from "@/services/generated/api.schemas";
import { joinDetails } from "@/utils/text";

import { RecipientList } from "./RecipientList";

export function ResultStep({ result }: { result: RosterImportResult }) {
  const { closeScreen } = useScreenExit();
  const inviteGuardians = useInviteGroup(closeScreen);
  const guardianCount = result.uninvited_guardian_count;
  const hasUninvitedGuardians = guardianCount > 0;

  function inviteListedGuardians() {
    const invitationIds = result.unsent_invitations.map(({ id }) => id);
    inviteGuardians.mutate({ group: "not_invited", invitation_ids: invitationIds });
  }

  const footer = hasUninvitedGuardians ? (
    <>
      <Button
        label={plural(guardianCount, { one: "Invite # guardian", other: "Invite # guardians" })}
        icon="email-fast-outline"
        requiresConnection
        isLoading={inviteGuardians.isPending}
        onPress={inviteListedGuardians}
      />
      <Button
        label={t`Not now`}
        variant="secondary"
        disabled={inviteGuardians.isPending}
        onPress={closeScreen}
      />
    </>
  ) : (
    <Button label={t`Done`} onPress={closeScreen} />
  );

  const header = (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="account-multiple-check-outline" tone="success" />}
          title={formatStudentCounts(result)}
          description={plural(
            { enrollmentCount: result.enrollment_count },
            { one: "# class enrolment added", other: "# class enrolments added" },
          )}
        />
        {hasUninvitedGuardians ? (
          <ListRow
            leading={<IconTile icon="email-outline" tone="info" />}
            title={plural(guardianCount, {
              one: "# guardian to invite",
              other: "# guardians to invite",
            })}
            description={t`Each gets one e-mail with the invite codes for their children.`}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="email-outline" tone="neutral" />}
            title={t`No new addresses to invite`}
            description={t`You can invite a guardian from each student’s page.`}
          />
        )}
        {result.student_count > 0 && (
          <ListRow
            leading={<IconTile icon="shield-check-outline" />}
            title={t`Consent comes next`}
            description={t`Check-in and grading for a student under 14 open once a guardian agrees, in the app or on paper.`}
          />
        )}
      </ListCard>
      {hasUninvitedGuardians && <SectionHeading title={t`Who gets an e-mail`} />}
    </>
  );

  return (
    <Screen overline={t`Step 3 of 3`} title={t`Invite guardians`} footer={footer}>
      <RecipientList invitations={result.unsent_invitations} header={header} />
    </Screen>
  );
}

function formatStudentCounts(result: RosterImportResult): string {
  const importedText = plural(
    { studentCount: result.student_count },
    { one: "# student imported", other: "# students imported" },
  );
  if (result.changed_student_count === 0) {
    return importedText;
  }
  const changedText = plural(
    { studentCount: result.changed_student_count },
    { one: "# student changed", other: "# students changed" },
  );
  return joinDetails(result.student_count > 0 && importedText, changedText);
}
