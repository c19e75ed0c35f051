import { StyleSheet, View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import type { StudentProfile } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatAge, formatBirthDate } from "@/utils/ages";
import { SCHOOL_LEVEL_LABELS } from "@/utils/schoolLevels";

export function StudentHero({ profile }: { profile: StudentProfile }) {
  const { student, age } = profile;
  return (
    <HeroSurface style={styles.hero}>
      <Avatar name={student.name} size={60} />
      <View style={styles.details}>
        <Text variant="overline" color="onHeroAccent">
          {SCHOOL_LEVEL_LABELS[student.school_level]}
        </Text>
        <Text variant="title" color="onHero">
          {formatAge(age)}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {formatBirthDate(student.birth_date)}
        </Text>
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  details: { flex: 1 },
});
