import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ProjectCover } from "@/components/projects/ProjectCover";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { useIsCompactLayout } from "@/hooks/windowSize";
import type { ProjectSummary } from "@/services/generated/api.schemas";
import { radii, spacing } from "@/theme";
import { formatDay } from "@/utils/dates";
import { formatUnitLabel } from "@/utils/units";

/** The cover of a unit's newest project. It opens that project, or a list if there are several. */
export function StepProjects({ projects }: { projects: ProjectSummary[] }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsCompactLayout();
  const [newestProject, ...olderProjects] = projects;
  if (newestProject === undefined) {
    return null;
  }

  function openProject({ id, student_id }: ProjectSummary) {
    setIsSheetOpen(false);
    navigation.navigate("Project", { studentId: student_id, projectId: id });
  }

  const coverStyle = isCompact ? styles.smallCover : styles.cover;
  const cover = <ProjectCover project={newestProject} style={coverStyle} />;
  if (olderProjects.length === 0) {
    return (
      <Touchable
        aria-label={t`Project: ${{ title: newestProject.title }}`}
        onPress={() => openProject(newestProject)}
      >
        {cover}
      </Touchable>
    );
  }
  const unitLabel = formatUnitLabel(newestProject.unit);
  return (
    <>
      <Touchable
        aria-label={plural(
          { projectCount: projects.length },
          { one: `# project in ${unitLabel}`, other: `# projects in ${unitLabel}` },
        )}
        onPress={() => setIsSheetOpen(true)}
      >
        {cover}
        <View style={styles.badge}>
          <Pill label={`+${olderProjects.length}`} maxFontSizeMultiplier={1.2} />
        </View>
      </Touchable>
      {isSheetOpen && (
        <Sheet overline={unitLabel} title={t`Projects`} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {projects.map((project) => (
              <ListRow
                key={project.id}
                leading={<ProjectCover project={project} style={styles.smallCover} />}
                title={project.title}
                description={formatDay(project.date)}
                onPress={() => openProject(project)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: 86, height: 62, borderRadius: radii.control },
  smallCover: { width: 60, height: 48, borderRadius: radii.icon },
  badge: { position: "absolute", right: -spacing.xs, bottom: -spacing.xs },
});
