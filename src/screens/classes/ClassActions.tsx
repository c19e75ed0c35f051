import { useNavigation } from "@react-navigation/native";

import { useTimetableAction } from "@/components/timetable/useTimetableWrite";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { archiveClass, restoreClass } from "@/queries/classes";
import type { CourseClass } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function ClassActions({ courseClass }: { courseClass: CourseClass }) {
  const navigation = useNavigation();
  const { startAction, isPending, changeSheet } = useTimetableAction();

  function confirmArchive() {
    startAction({
      overline: courseClass.name,
      title: "Archive this class?",
      introduction: (
        <Text color="textSecondary">
          Its lessons stop until you restore it. Its students, attendance and results are kept.
        </Text>
      ),
      confirmLabel: "Archive",
      isDestructive: true,
      write: (params) => archiveClass(courseClass.id, params),
      onSaved: () => showSnackbar("Class archived"),
    });
  }

  function confirmRestore() {
    startAction({
      overline: courseClass.name,
      title: "Restore this class?",
      confirmLabel: "Restore",
      write: (params) => restoreClass(courseClass.id, params),
      onSaved: () => showSnackbar("Class restored"),
    });
  }

  return (
    <>
      <Button
        label="Duplicate class"
        icon="content-copy"
        variant="secondary"
        requiresConnection
        onPress={() => navigation.navigate("ClassForm", { sourceClass: courseClass })}
      />
      <Button
        label={courseClass.archived ? "Restore class" : "Archive class"}
        icon={courseClass.archived ? "archive-arrow-up-outline" : "archive-outline"}
        variant="secondary"
        requiresConnection
        isLoading={isPending}
        onPress={courseClass.archived ? confirmRestore : confirmArchive}
      />
      {changeSheet}
    </>
  );
}
