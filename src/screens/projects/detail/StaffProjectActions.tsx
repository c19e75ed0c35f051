import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useOpenLink } from "@/hooks/links";
import { useScreenExit } from "@/hooks/screenExit";
import { useDeleteProject } from "@/queries/projects";
import type { Project } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

export function StaffProjectActions({ project }: { project: Project }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { closeScreen } = useScreenExit();
  const deleteProject = useDeleteProject(project.id, closeScreen);

  function confirmDeletion() {
    requestConfirmation({
      title: t`Delete “${{ projectTitle: project.title }}”?`,
      message: t`${{ name: project.student_name }}’s family will no longer see it. This can’t be undone.`,
      confirmLabel: t`Delete project`,
      isDestructive: true,
      onConfirm: () => deleteProject.mutate(),
    });
  }

  return (
    <ScreenFooter>
      {project.link !== "" && (
        <Button
          label={t`Open the project`}
          icon="open-in-new"
          variant="secondary"
          isCompact
          onPress={() => openLink(project.link)}
        />
      )}
      <Row wraps>
        <Button
          label={t`Delete`}
          variant="danger"
          requiresConnection
          isLoading={deleteProject.isPending}
          style={styles.deleteButton}
          onPress={confirmDeletion}
        />
        <Button
          label={t`Edit`}
          icon="pencil-outline"
          requiresConnection
          style={styles.editButton}
          onPress={() =>
            navigation.navigate("ProjectForm", { studentId: project.student_id, project })
          }
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  deleteButton: { flexGrow: 1 },
  editButton: { flexGrow: 3 },
});
