import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useIsAdmin } from "@/hooks/account";
import type { StudentProfile } from "@/services/generated/api.schemas";

export function MissingConsentCard({ profile }: { profile: StudentProfile }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="shield-alert-outline" tone="error" />}
        title={t`Consent missing`}
        titleColor="error"
        description={describeMissingConsent(profile)}
      />
      {isAdmin && profile.guardians.length === 0 && (
        <ListRow
          leading={<IconTile icon="email-fast-outline" />}
          title={t`Invite a guardian`}
          requiresConnection
          onPress={() => navigation.navigate("InviteByEmail", { student: profile.student })}
        />
      )}
      {isAdmin && profile.paper_consent === null && (
        <ListRow
          leading={<IconTile icon="file-sign" />}
          title={t`Record paper consent`}
          requiresConnection
          onPress={() => navigation.navigate("PaperConsent", { student: profile.student })}
        />
      )}
    </ListCard>
  );
}

function describeMissingConsent({ guardians, is_recording_allowed }: StudentProfile): string {
  const hasWithdrawal = guardians.some((guardian) => guardian.consent_status === "withdrawn");
  const cause = hasWithdrawal
    ? t`A guardian has withdrawn consent.`
    : t`No guardian has agreed yet.`;
  return is_recording_allowed
    ? cause
    : [cause, t`Attendance and grades can’t be recorded.`].join(" ");
}
