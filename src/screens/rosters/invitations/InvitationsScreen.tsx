import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { InvitationRow } from "@/components/invitations/InvitationRow";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { type InvitationFilter, useInvitationsQuery, useInviteGroup } from "@/queries/invitations";
import type { GuardianCounts } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatCount } from "@/utils/text";

import { InvitationsHeader } from "./InvitationsHeader";

const EMPTY_FILTER_TEXTS: Record<InvitationFilter, { title: string; message: string }> = {
  not_delivered: {
    title: "No undelivered invitations",
    message: "An invitation appears here if the mail server refuses it.",
  },
  waiting: {
    title: "Nothing is waiting",
    message: "An invitation stays here until its e-mail has gone out.",
  },
};
const RESEND_MESSAGES = {
  invited: "Everyone who hasn’t joined gets their codes again. Expired codes are replaced.",
  not_delivered:
    "We’ll try the same addresses again. To correct one, remove it and invite the right one from the student’s page.",
};

export function InvitationsScreen() {
  const [filter, setFilter] = useState<InvitationFilter>();
  const query = useInvitationsQuery(filter);
  const page = query.data;
  const hasHeader = page && (page.results.length > 0 || filter !== undefined);
  return (
    <Screen
      overline="Guardians"
      title="Invitations"
      footer={page && renderFooter(page.guardian_counts, filter)}
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load the invitations"
        items={page?.results}
        layout="rows"
        header={
          hasHeader && <InvitationsHeader page={page} filter={filter} onFilterChange={setFilter} />
        }
        renderItem={(invitation) => (
          <InvitationRow invitation={invitation} description={`For ${invitation.student_name}`} />
        )}
        emptyState={
          filter ? (
            <EmptyState icon="email-check-outline" {...EMPTY_FILTER_TEXTS[filter]} />
          ) : (
            <NoInvitationsState />
          )
        }
      />
    </Screen>
  );
}

function renderFooter(counts: GuardianCounts, filter: InvitationFilter | undefined) {
  if (filter === "not_delivered" && counts.not_delivered > 0) {
    return <ResendButton group="not_delivered" guardianCount={counts.not_delivered} />;
  }
  if (filter !== undefined || counts.not_invited + counts.invited === 0) {
    return undefined;
  }
  return (
    <>
      {counts.not_invited > 0 && <InviteButton guardianCount={counts.not_invited} />}
      {counts.invited > 0 && <ResendButton group="invited" guardianCount={counts.invited} />}
    </>
  );
}

function InviteButton({ guardianCount }: { guardianCount: number }) {
  const inviteGuardians = useInviteGroup();
  return (
    <Button
      label={`Invite ${formatCount(guardianCount, "guardian")}`}
      icon="email-fast-outline"
      requiresConnection
      isLoading={inviteGuardians.isPending}
      onPress={() => inviteGuardians.mutate({ group: "not_invited" })}
    />
  );
}

interface ResendButtonProps {
  group: keyof typeof RESEND_MESSAGES;
  guardianCount: number;
}

function ResendButton({ group, guardianCount }: ResendButtonProps) {
  const resendInvitations = useInviteGroup();
  const label = `Resend to ${formatCount(guardianCount, "guardian")}`;

  function confirmResend() {
    requestConfirmation({
      title: `${label}?`,
      message: RESEND_MESSAGES[group],
      confirmLabel: "Resend",
      onConfirm: () => resendInvitations.mutate({ group }),
    });
  }

  return (
    <Button
      label={label}
      variant="secondary"
      requiresConnection
      isLoading={resendInvitations.isPending}
      onPress={confirmResend}
    />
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
