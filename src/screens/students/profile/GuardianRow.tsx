import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { ConsentPill } from "@/components/consent/ConsentPill";
import { PhotoConsentPill } from "@/components/consent/PhotoConsentPill";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { useIsAdmin } from "@/hooks/account";
import languageNames from "@/i18n/languageNames.json";
import { useUnlinkGuardian } from "@/queries/guardians";
import type { StudentGuardian } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { spacing } from "@/theme";
import { getRecordingRule } from "@/utils/consentTexts";
import { joinLines } from "@/utils/text";

interface GuardianRowProps {
  guardian: StudentGuardian;
  studentName: string;
}

export function GuardianRow({ guardian, studentName }: GuardianRowProps) {
  const isAdmin = useIsAdmin();
  const unlinkGuardian = useUnlinkGuardian(guardian.guardian_link_id);
  // A guardian has no name until they agree on Consent.
  const guardianName = guardian.name || guardian.email;

  function confirmUnlinking() {
    requestConfirmation({
      title: t`Remove ${guardianName}?`,
      message: [
        t`They lose access to ${studentName} at once. Their consent ends and their upcoming meetings are cancelled. A contact that staff entered for them stays.`,
        getRecordingRule(),
      ].join(" "),
      confirmLabel: t`Remove guardian`,
      isDestructive: true,
      onConfirm: unlinkGuardian.mutate,
    });
  }

  const removeButton = isAdmin && (
    <IconButton
      icon="close"
      aria-label={t`Remove ${guardianName}`}
      variant="trailing"
      requiresConnection
      disabled={unlinkGuardian.isPending}
      onPress={confirmUnlinking}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={guardianName} size={40} />}
      title={guardian.name || t`New guardian`}
      description={joinLines(
        guardian.email,
        guardian.consent_language &&
          t`Consent text: ${{ language: languageNames[guardian.consent_language] }}`,
      )}
      badge={
        <Row wraps style={styles.pills}>
          <Pill label={guardian.relation} tone="neutral" />
          <ConsentPill status={guardian.consent_status} />
          {guardian.consent_status === "active" && (
            <PhotoConsentPill status={guardian.photo_consent_status} />
          )}
        </Row>
      }
      trailing={removeButton}
    />
  );
}

const styles = StyleSheet.create({
  pills: { width: "100%", gap: spacing.xs },
});
