import { t } from "@lingui/core/macro";
import { useState } from "react";

import { getInvitationPill } from "@/components/invitations/invitationStatuses";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useStaffDirectoryQuery } from "@/queries/staff";
import type { StaffInvitation, StaffMember } from "@/services/generated/api.schemas";
import { getStaffRoleLabel } from "@/utils/staffRoles";

import { StaffInvitationSheet } from "./StaffInvitationSheet";
import { StaffMemberSheet } from "./StaffMemberSheet";

export function StaffScreen({ navigation }: StackScreenProps<"Staff">) {
  const query = useStaffDirectoryQuery();
  return (
    <Screen
      overline={t`Teachers and admins`}
      title={t`Staff`}
      footer={
        <Button
          label={t`Invite by e-mail`}
          icon="email-plus-outline"
          requiresConnection
          onPress={() => navigation.navigate("InviteStaff")}
        />
      }
    >
      <QueryBody query={query} errorTitle={t`We couldn’t load your staff`}>
        {({ members, invitations }) => (
          <>
            <ListCard>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </ListCard>
            {invitations.length > 0 && (
              <>
                <SectionHeading title={t`Invitations`} />
                <ListCard>
                  {invitations.map((invitation) => (
                    <InvitationRow key={invitation.id} invitation={invitation} />
                  ))}
                </ListCard>
              </>
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function MemberRow({ member }: { member: StaffMember }) {
  const [isOpen, setIsOpen] = useState(false);
  const isOwnAccount = useAccount().id === member.id;
  const name = member.display_name;
  const rolePill = (
    <Pill
      label={getStaffRoleLabel(member.role)}
      tone={member.role === "admin" ? "info" : "accent"}
    />
  );
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={isOwnAccount ? t`${name} (you)` : name}
        description={member.email}
        badge={member.is_active ? rolePill : <Pill label={t`Deactivated`} tone="neutral" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StaffMemberSheet member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function InvitationRow({ invitation }: { invitation: StaffInvitation }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="email-fast-outline" />}
        title={invitation.display_name}
        description={invitation.email}
        badge={<Pill {...getInvitationPill(invitation.status)} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StaffInvitationSheet invitation={invitation} onClose={() => setIsOpen(false)} />}
    </>
  );
}
