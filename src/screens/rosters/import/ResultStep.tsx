import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useScreenExit } from "@/hooks/screenExit";
import { useInviteGroup } from "@/queries/invitations";
import type { RosterImportResult } from "@/services/generated/api.schemas";
import { formatCount, joinDetails } from "@/utils/text";

import { RecipientList } from "./RecipientList";

export function ResultStep({ result }: { result: RosterImportResult }) {
  const { closeScreen } = useScreenExit();
  const inviteGuardians = useInviteGroup(closeScreen);
  const hasUninvitedGuardians = result.uninvited_guardian_count > 0;
  const guardians = formatCount(result.uninvited_guardian_count, "guardian");

  function inviteListedGuardians() {
    const invitationIds = result.unsent_invitations.map(({ id }) => id);
    inviteGuardians.mutate({ group: "not_invited", invitation_ids: invitationIds });
  }

  const footer = hasUninvitedGuardians ? (
    <>
      <Button
        label={`Invite ${guardians}`}
        icon="email-fast-outline"
        requiresConnection
        isLoading={inviteGuardians.isPending}
        onPress={inviteListedGuardians}
      />
      <Button
        label="Not now"
        variant="secondary"
        disabled={inviteGuardians.isPending}
        onPress={closeScreen}
      />
    </>
  ) : (
    <Button label="Done" onPress={closeScreen} />
  );

  const header = (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="account-multiple-check-outline" tone="success" />}
          title={`${formatCount(result.student_count, "student")} imported`}
          description={joinDetails(
            result.changed_student_count > 0 &&
              `${formatCount(result.changed_student_count, "student")} changed`,
            `${formatCount(result.enrollment_count, "class enrolment")} added`,
          )}
        />
        {hasUninvitedGuardians ? (
          <ListRow
            leading={<IconTile icon="email-outline" tone="info" />}
            title={`${guardians} to invite`}
            description="Each gets one e-mail with the invite codes for their children."
          />
        ) : (
          <ListRow
            leading={<IconTile icon="email-outline" tone="neutral" />}
            title="No new addresses to invite"
            description="You can invite a guardian from each student’s page."
          />
        )}
        <ListRow
          leading={<IconTile icon="shield-check-outline" />}
          title="Consent comes next"
          description="Check-in and grading for a student under 14 open once a guardian agrees, in the app or on paper."
        />
      </ListCard>
      {hasUninvitedGuardians && <SectionHeading title="Who gets an e-mail" />}
    </>
  );

  return (
    <Screen overline="Step 3 of 3" title="Invite guardians" footer={footer}>
      <RecipientList invitations={result.unsent_invitations} header={header} />
    </Screen>
  );
}
