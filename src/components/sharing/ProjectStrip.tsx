import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { ProjectCover } from "@/components/projects/ProjectCover";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import type { ProjectSummary } from "@/services/generated/api.schemas";
import { radii } from "@/theme";

interface ProjectStripProps {
  projects: ProjectSummary[];
  maxCount: number;
}

/** A row of covers, which prefers the projects that have a photo. */
export function ProjectStrip({ projects, maxCount }: ProjectStripProps) {
  const navigation = useNavigation();
  if (projects.length === 0) {
    return null;
  }
  const shownProjects = [
    ...projects.filter((project) => project.cover !== null),
    ...projects.filter((project) => project.cover === null),
  ].slice(0, maxCount);
  const height = shownProjects.length === 1 ? 156 : 96;
  return (
    <Row>
      {shownProjects.map((project) => (
        <Touchable
          key={project.id}
          aria-label={t`Project: ${{ title: project.title }}`}
          style={styles.project}
          onPress={() =>
            navigation.navigate("Project", { studentId: project.student_id, projectId: project.id })
          }
        >
          <ProjectCover project={project} style={{ height, borderRadius: radii.control }} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  project: { flex: 1 },
});
