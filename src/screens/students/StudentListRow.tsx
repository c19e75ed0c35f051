import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import type { StudentRow } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatAge } from "@/utils/ages";
import { formatCount, joinDetails } from "@/utils/text";

export function StudentListRow({ student }: { student: StudentRow }) {
  const navigation = useNavigation();
  const attentionBadge = renderAttentionBadge(student);
  const guardianBadge = !student.has_consented_guardian && renderGuardianStatus(student);
  return (
    <ListRow
      leading={<Avatar name={student.name} size={40} />}
      title={student.name}
      description={joinDetails(formatAge(student.age), formatClasses(student.class_names))}
      badge={
        (attentionBadge || guardianBadge) && (
          <Row wraps style={styles.badges}>
            {attentionBadge}
            {guardianBadge}
          </Row>
        )
      }
      trailing={student.has_consented_guardian && <ConsentedIcon />}
      onPress={() => navigation.navigate("Student", { studentId: student.id })}
    />
  );
}

function formatClasses(classNames: string[]): string {
  if (classNames.length > 1) {
    return formatCount(classNames.length, "class", "classes");
  }
  return classNames[0] ?? "No class";
}

function renderAttentionBadge(student: StudentRow) {
  if (student.is_consent_missing) {
    return <Pill label="Consent missing" tone="error" />;
  }
  if (student.absence_streak) {
    return <Pill label={formatCount(student.absence_streak, "absence")} tone="warning" />;
  }
  if (student.has_low_score) {
    return <Pill label="Low score" tone="warning" />;
  }
  return null;
}

function renderGuardianStatus(student: StudentRow) {
  if (student.has_guardian) {
    return <Pill label="Joined" tone="accent" />;
  }
  if (student.is_invited) {
    return <Pill label="Invited" tone="info" />;
  }
  return null;
}

function ConsentedIcon() {
  return (
    <View role="img" aria-label="Consented" style={styles.consentedIcon}>
      <Icon name="shield-check" color="success" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  consentedIcon: { marginLeft: -6 },
  badges: { maxWidth: "100%", gap: spacing.xs },
});
