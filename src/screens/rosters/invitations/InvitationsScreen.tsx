import { msg, plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { InvitationRow } from "@/components/invitations/InvitationRow";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { ListSkeleton, TilesSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { type InvitationFilter, useInvitationsQuery, useInviteGroup } from "@/queries/invitations";
import type { GuardianCounts, GuardianInvitation } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

import { InvitationsHeader } from "./InvitationsHeader";

const EMPTY_FILTER_TEXTS = {
  not_delivered: {
    title: msg`No undelivered invitations`,
    message: msg`An invitation appears here if the mail server refuses it.`,
  },
  waiting: {
    title: msg({ message: "Nothing is waiting", context: "invitations" }),
    message: msg`An invitation stays here until its e-mail has gone out.`,
  },
};
const RESEND_MESSAGES = {
  invited: msg`Invited guardians who haven’t joined get their codes again. Expired codes are replaced.`,
  not_delivered: msg`We’ll try the same addresses again. To correct one, remove it and invite the right one from the student’s page.`,
};

export function InvitationsScreen() {
  const [filter, setFilter] = useState<InvitationFilter>();
  const query = useInvitationsQuery(filter);
  const page = query.data;
  const hasHeader = page && (page.results.length > 0 || filter !== undefined);
  return (
    <Screen
      overline={t`Guardians`}
      title={t`Invitations`}
      footer={page && renderFooter(page.guardian_counts, filter)}
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the invitations`}
        skeleton={
          <>
            <TilesSkeleton />
            <ListSkeleton />
          </>
        }
        items={page?.results}
        layout="rows"
        header={
          hasHeader && <InvitationsHeader page={page} filter={filter} onFilterChange={setFilter} />
        }
        renderItem={(invitation) => (
          <InvitationRow invitation={invitation} description={describeInvitee(invitation)} />
        )}
        emptyState={
          filter ? (
            <EmptyState
              icon="email-check-outline"
              title={t(EMPTY_FILTER_TEXTS[filter].title)}
              message={t(EMPTY_FILTER_TEXTS[filter].message)}
            />
          ) : (
            <NoInvitationsState />
          )
        }
      />
    </Screen>
  );
}

function describeInvitee({ student_name: studentName }: GuardianInvitation): string {
  return t({ message: `For ${studentName}`, context: "invitation of a guardian" });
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
      label={plural(guardianCount, { one: "Invite # guardian", other: "Invite # guardians" })}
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

  function confirmResend() {
    requestConfirmation({
      title: plural(guardianCount, {
        one: "Resend to # guardian?",
        other: "Resend to # guardians?",
      }),
      message: t(RESEND_MESSAGES[group]),
      confirmLabel: t`Resend`,
      onConfirm: () => resendInvitations.mutate({ group }),
    });
  }

  return (
    <Button
      label={plural(guardianCount, { one: "Resend to # guardian", other: "Resend to # guardians" })}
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
      title={t`No e-mail invitations yet`}
      message={t`Import a roster with guardians’ e-mail addresses, or invite a guardian from a student’s page.`}
      action={
        <>
          <Button
            label={t`Import a roster`}
            requiresConnection
            onPress={() => navigation.navigate("RosterImport")}
          />
          <Button
            label={t`Choose a student`}
            variant="secondary"
            onPress={() => navigation.navigate("Tabs", { screen: "Students" }, { pop: true })}
          />
        </>
      }
    />
  );
}
