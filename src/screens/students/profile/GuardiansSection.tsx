import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { hasJoined, InvitationRow } from "@/components/invitations/InvitationRow";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useIsAdmin } from "@/hooks/account";
import { useCreateInviteCode } from "@/queries/guardians";
import type { StudentProfile } from "@/services/generated/api.schemas";
import { formatDay } from "@/utils/dates";

import { GuardianRow } from "./GuardianRow";
import { formatInviteCode, InviteCodeSheet } from "./InviteCodeSheet";
import { PaperConsentRow } from "./PaperConsentRow";

export function GuardiansSection({ profile }: { profile: StudentProfile }) {
  const { student, guardians, invite_codes: inviteCodes, paper_consent: paperConsent } = profile;
  const openInvitations = profile.invitations.filter((invitation) => !hasJoined(invitation));
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [openCodeId, setOpenCodeId] = useState<string | null>(null);
  const createCode = useCreateInviteCode(student.id, ({ id }) => setOpenCodeId(id));
  // The sheet closes when its code is redeemed or revoked.
  const openCode = inviteCodes.find(({ id }) => id === openCodeId);

  return (
    <>
      <SectionHeading title={t`Guardians`} />
      <ListCard>
        {guardians.length === 0 && (
          <ListRow
            leading={<IconTile icon="account-child-outline" tone="neutral" />}
            title={t`No guardian has joined`}
            description={t`Each guardian needs their own invite code.`}
          />
        )}
        {guardians.map((guardian) => (
          <GuardianRow
            key={guardian.guardian_link_id}
            guardian={guardian}
            studentName={student.name}
          />
        ))}
        {openInvitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
        {inviteCodes.map((inviteCode) => (
          <ListRow
            key={inviteCode.id}
            leading={<IconTile icon="ticket-confirmation-outline" tone="info" />}
            title={t`Invite code ${{ code: formatInviteCode(inviteCode.code) }}`}
            description={t`Not used yet · expires ${{ day: formatDay(inviteCode.expires_at) }}`}
            onPress={() => setOpenCodeId(inviteCode.id)}
          />
        ))}
        {paperConsent && <PaperConsentRow studentId={student.id} paperConsent={paperConsent} />}
      </ListCard>
      {isAdmin && !student.archived && (
        <Row wraps>
          <Button
            label={t`Invite with a code`}
            icon="ticket-confirmation-outline"
            variant={guardians.length === 0 ? "primary" : "secondary"}
            isCompact
            requiresConnection
            isLoading={createCode.isPending}
            style={styles.button}
            onPress={() => createCode.mutate()}
          />
          <Button
            label={t`Invite by e-mail`}
            icon="email-fast-outline"
            variant="secondary"
            isCompact
            requiresConnection
            style={styles.button}
            onPress={() => navigation.navigate("InviteByEmail", { student })}
          />
        </Row>
      )}
      {openCode && (
        <InviteCodeSheet
          inviteCode={openCode}
          studentName={student.name}
          onClose={() => setOpenCodeId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
