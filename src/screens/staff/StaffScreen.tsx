import { useState } from "react";

import { INVITATION_STATUS_PILLS } from "@/components/invitations/invitationStatuses";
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
import { STAFF_ROLES } from "@/utils/staffRoles";

import { StaffInvitationSheet } from "./StaffInvitationSheet";
import { StaffMemberSheet } from "./StaffMemberSheet";

export function StaffScreen({ navigation }: StackScreenProps<"Staff">) {
  const query = useStaffDirectoryQuery();
  return (
    <Screen
      overline="Teachers and admins"
      title="Staff"
      footer={
        <Button
          label="Invite by e-mail"
          icon="email-plus-outline"
          requiresConnection
          onPress={() => navigation.navigate("InviteStaff")}
        />
      }
    >
      <QueryBody query={query} errorTitle="We couldn’t load your staff">
        {({ members, invitations }) => (
          <>
            <ListCard>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </ListCard>
            {invitations.length > 0 && (
              <>
                <SectionHeading title="Invitations" />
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
  const rolePill = (
    <Pill
      label={STAFF_ROLES[member.role].label}
      tone={member.role === "admin" ? "info" : "accent"}
    />
  );
  return (
    <>
      <ListRow
        leading={<Avatar name={member.display_name} />}
        title={isOwnAccount ? `${member.display_name} (you)` : member.display_name}
        description={member.email}
        badge={member.is_active ? rolePill : <Pill label="Deactivated" tone="neutral" />}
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
        badge={<Pill {...INVITATION_STATUS_PILLS[invitation.status]} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StaffInvitationSheet invitation={invitation} onClose={() => setIsOpen(false)} />}
    </>
  );
}
