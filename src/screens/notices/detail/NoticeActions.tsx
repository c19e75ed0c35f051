import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useTimetableAction } from "@/components/timetable/useTimetableWrite";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useScreenExit } from "@/hooks/screenExit";
import { deleteNotice } from "@/queries/notices";
import type { Notice } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function NoticeActions({ notice }: { notice: Notice }) {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { startAction, isPending, changeSheet } = useTimetableAction();

  function confirmDeletion() {
    startAction({
      title: t`Delete this notice?`,
      introduction: <Text color="textSecondary">{describeDeletion(notice)}</Text>,
      confirmLabel: t`Delete notice`,
      isDestructive: true,
      write: async (params) => {
        const result = await deleteNotice(notice.id, params);
        // Close before the refetch, which would no longer find the notice.
        if (!params.preview) {
          closeScreen();
        }
        return result;
      },
      onSaved: () => showSnackbar(t`Notice deleted`),
    });
  }

  return (
    <Row wraps>
      <Button
        label={t`Delete`}
        variant="danger"
        requiresConnection
        isLoading={isPending}
        style={styles.deleteButton}
        onPress={confirmDeletion}
      />
      <Button
        label={t`Edit`}
        icon="pencil-outline"
        requiresConnection
        style={styles.editButton}
        onPress={() => navigation.navigate("NoticeForm", { notice })}
      />
      {changeSheet}
    </Row>
  );
}

function describeDeletion(notice: Notice): string {
  return notice.attachments.length > 0
    ? t`Parents will no longer see it, and its files are deleted too.`
    : t`Parents will no longer see it.`;
}

const styles = StyleSheet.create({
  deleteButton: { flexGrow: 1 },
  editButton: { flexGrow: 3 },
});
