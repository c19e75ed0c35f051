import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ProjectSummary } from "@/services/generated/api.schemas";
import { radii, spacing } from "@/theme";
import { formatShortDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { ProjectCover } from "./ProjectCover";

export function ProjectTile({ project }: { project: ProjectSummary }) {
  const navigation = useNavigation();
  const dateText = formatShortDate(project.date);
  return (
    <Touchable
      aria-label={joinDetails(project.title, dateText)}
      style={styles.tile}
      onPress={() =>
        navigation.navigate("Project", { studentId: project.student_id, projectId: project.id })
      }
    >
      <Card style={styles.card}>
        <ProjectCover project={project} style={styles.cover} />
        <View style={styles.titles}>
          <Text variant="bodyBold" numberOfLines={2}>
            {project.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0, borderRadius: radii.tile, overflow: "hidden" },
  cover: { aspectRatio: 4 / 3 },
  titles: { padding: spacing.md },
});
