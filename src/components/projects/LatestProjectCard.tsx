import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useToday } from "@/hooks/academyTime";
import { useHasLargeText } from "@/hooks/windowSize";
import type { Home } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { countDaysBetween, formatRelativeDay } from "@/utils/dates";
import { joinDetails, preventLineBreaks } from "@/utils/text";
import { formatUnitLabel } from "@/utils/units";

import { ProjectCover } from "./ProjectCover";

const NEW_PROJECT_DAY_COUNT = 7;

export function LatestProjectCard({ home, studentName }: { home: Home; studentName: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { latest_project: project, project_count: projectCount } = home;
  if (project === null) {
    return null;
  }
  const { id: projectId, student_id: studentId } = project;
  const isNew = countDaysBetween(project.date, today) < NEW_PROJECT_DAY_COUNT;
  const day = preventLineBreaks(formatRelativeDay(project.date, today));
  const openProject = () => navigation.navigate("Project", { studentId, projectId });
  return (
    <Card style={styles.card}>
      <Touchable aria-label={t`Open the project ${{ title: project.title }}`} onPress={openProject}>
        <ProjectCover project={project} style={styles.cover} />
        <View style={styles.pill}>
          <Pill
            icon="creation"
            label={isNew ? t`New project` : t`Latest project`}
            maxFontSizeMultiplier={1.4}
          />
        </View>
      </Touchable>
      <Row wraps style={styles.footer}>
        <Touchable style={[styles.titles, hasLargeText && styles.fullWidth]} onPress={openProject}>
          <Text variant="heading">{project.title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(formatUnitLabel(project.unit), day)}
          </Text>
        </Touchable>
        {projectCount > 1 && (
          <Touchable
            style={styles.galleryLink}
            onPress={() => navigation.navigate("Projects", { studentId, studentName })}
          >
            <Text variant="captionBold" color="accent">
              {plural(projectCount, { one: "# project", other: "All # projects" })}
            </Text>
          </Touchable>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  cover: { aspectRatio: 16 / 9 },
  pill: { position: "absolute", top: spacing.md, left: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140, justifyContent: "center" },
  fullWidth: { flexBasis: "100%" },
  galleryLink: { justifyContent: "center" },
});
