import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ProjectGallery } from "@/components/projects/ProjectGallery";
import { Button } from "@/components/ui/Button";
import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";

export function ProjectsScreen({ navigation, route }: StackScreenProps<"Projects">) {
  const { studentId, studentName } = route.params;
  const isStaff = useAccount().role !== "parent";
  return (
    <Screen
      overline={studentName}
      title={t`Projects`}
      footer={
        isStaff && (
          <Button
            label={t`Add a project`}
            icon="plus"
            requiresConnection
            onPress={() => navigation.navigate("ProjectForm", { studentId })}
          />
        )
      }
    >
      <ProjectGallery student={{ id: studentId, name: studentName }} />
    </Screen>
  );
}
