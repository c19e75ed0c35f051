import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { getInvitationPill } from "@/components/invitations/invitationStatuses";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import type { StudentRow } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatAge } from "@/utils/ages";
import { formatClassNames, joinDetails } from "@/utils/text";

export function StudentListRow({ student }: { student: StudentRow }) {
  const navigation = useNavigation();
  const riskLabels = listRiskLabels(student);
  const guardianBadge = !student.has_consented_guardian && renderGuardianStatus(student);
  return (
    <ListRow
      leading={<Avatar name={student.name} size={40} />}
      title={student.name}
      description={joinDetails(formatAge(student.age), formatClassNames(student.class_names))}
      badge={
        (student.is_consent_missing || riskLabels.length > 0 || guardianBadge) && (
          <Row wraps style={styles.badges}>
            {student.is_consent_missing && <Pill label={t`Consent missing`} tone="error" />}
            {riskLabels.map((label) => (
              <Pill key={label} label={label} tone="warning" />
            ))}
            {guardianBadge}
          </Row>
        )
      }
      trailing={student.has_consented_guardian && <ConsentedIcon />}
      onPress={() => navigation.navigate("Student", { studentId: student.id })}
    />
  );
}

function listRiskLabels(student: StudentRow): string[] {
  const labels = [
    student.absence_streak !== null &&
      plural({ absenceCount: student.absence_streak }, { one: "# absence", other: "# absences" }),
    student.has_low_score && t`Low score`,
    student.has_low_attitude && t`Low attitude`,
    student.has_stalled_unit && t`Same unit`,
    student.has_feedback_gap && t`No feedback`,
  ];
  return labels.filter((label) => label !== false);
}

function renderGuardianStatus(student: StudentRow) {
  if (student.has_guardian) {
    return <Pill {...getInvitationPill("joined")} />;
  }
  if (student.is_invited) {
    return <Pill {...getInvitationPill("invited")} />;
  }
  return null;
}

function ConsentedIcon() {
  return (
    <View role="img" aria-label={t`Consented`} style={styles.consentedIcon}>
      <Icon name="shield-check" color="success" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  consentedIcon: { marginLeft: -6 },
  badges: { maxWidth: "100%", gap: spacing.xs },
});
