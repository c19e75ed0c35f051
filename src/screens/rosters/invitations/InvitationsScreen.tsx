import { useNavigation } from "@react-navigation/native";

import { StatTiles } from "@/components/dashboard/StatTiles";
import { InvitationRow } from "@/components/invitations/InvitationRow";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useInvitationsQuery, useInviteGroup } from "@/queries/invitations";
import type { GuardianCounts } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatCount, formatNumber } from "@/utils/text";

export function InvitationsScreen() {
  const query = useInvitationsQuery();
  const counts = query.data?.guardianCounts;
  const hasOpenInvitations = counts !== undefined && counts.not_invited + counts.invited > 0;
  return (
    <Screen
      overline="Guardians"
      title="Invitations"
      footer={hasOpenInvitations && <GroupButtons counts={counts} />}
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load the invitations"
        items={query.data?.invitations}
        layout="rows"
        header={counts && query.data?.invitations.length !== 0 && <GuardianTiles counts={counts} />}
        renderItem={(invitation) => (
          <InvitationRow invitation={invitation} description={`For ${invitation.student_name}`} />
        )}
        emptyState={<NoInvitationsState />}
      />
    </Screen>
  );
}

function GuardianTiles({ counts }: { counts: GuardianCounts }) {
  return (
    <StatTiles
      stats={[
        { label: "Not invited", value: formatNumber(counts.not_invited) },
        { label: "Invited", value: formatNumber(counts.invited) },
        { label: "Joined", value: formatNumber(counts.joined) },
      ]}
    />
  );
}

function GroupButtons({ counts }: { counts: GuardianCounts }) {
  const inviteGuardians = useInviteGroup();
  const resendInvitations = useInviteGroup();
  const resendLabel = `Resend to ${formatCount(counts.invited, "guardian")}`;

  function confirmResend() {
    requestConfirmation({
      title: `${resendLabel}?`,
      message: "Everyone who hasn’t joined gets their codes again. Expired codes are replaced.",
      confirmLabel: "Resend",
      onConfirm: () => resendInvitations.mutate("invited"),
    });
  }

  return (
    <>
      {counts.not_invited > 0 && (
        <Button
          label={`Invite ${formatCount(counts.not_invited, "guardian")}`}
          icon="email-fast-outline"
          requiresConnection
          isLoading={inviteGuardians.isPending}
          onPress={() => inviteGuardians.mutate("not_invited")}
        />
      )}
      {counts.invited > 0 && (
        <Button
          label={resendLabel}
          variant="secondary"
          requiresConnection
          isLoading={resendInvitations.isPending}
          onPress={confirmResend}
        />
      )}
    </>
  );
}

function NoInvitationsState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="email-outline"
      title="No e-mail invitations yet"
      message="Import a roster with guardians’ e-mail addresses, or invite a guardian from a student’s page."
      action={
        <>
          <Button
            label="Import a roster"
            requiresConnection
            onPress={() => navigation.navigate("RosterImport")}
          />
          <Button
            label="Choose a student"
            variant="secondary"
            onPress={() => navigation.navigate("Tabs", { screen: "Students" }, { pop: true })}
          />
        </>
      }
    />
  );
}
