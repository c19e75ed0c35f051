import { t } from "@lingui/core/macro";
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
      title: t`Archive this class?`,
      introduction: (
        <Text color="textSecondary">{t`Its lessons stop until you restore it. Its students, attendance and results are kept.`}</Text>
      ),
      confirmLabel: t`Archive`,
      isDestructive: true,
      write: (params) => archiveClass(courseClass.id, params),
      onSaved: () => showSnackbar(t`Class archived`),
    });
  }

  function confirmRestore() {
    startAction({
      overline: courseClass.name,
      title: t`Restore this class?`,
      confirmLabel: t`Restore`,
      write: (params) => restoreClass(courseClass.id, params),
      onSaved: () => showSnackbar(t`Class restored`),
    });
  }

  return (
    <>
      <Button
        label={t`Duplicate class`}
        icon="content-copy"
        variant="secondary"
        requiresConnection
        onPress={() => navigation.navigate("ClassForm", { sourceClass: courseClass })}
      />
      <Button
        label={courseClass.archived ? t`Restore class` : t`Archive class`}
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
