import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useScreenExit } from "@/hooks/screenExit";
import { useDeleteNotice } from "@/queries/notices";
import type { Notice } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

export function NoticeActions({ notice }: { notice: Notice }) {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const deleteNotice = useDeleteNotice(closeScreen);

  function confirmDeletion() {
    requestConfirmation({
      title: "Delete this notice?",
      message: describeDeletion(notice),
      confirmLabel: "Delete",
      isDestructive: true,
      onConfirm: () => deleteNotice.mutate(notice.id),
    });
  }

  return (
    <Row wraps>
      <Button
        label="Delete"
        variant="danger"
        requiresConnection
        isLoading={deleteNotice.isPending}
        style={styles.deleteButton}
        onPress={confirmDeletion}
      />
      <Button
        label="Edit"
        icon="pencil-outline"
        requiresConnection
        style={styles.editButton}
        onPress={() => navigation.navigate("NoticeForm", { notice })}
      />
    </Row>
  );
}

function describeDeletion(notice: Notice): string {
  const sentences = ["Parents will no longer see it."];
  if (notice.type === "closure") {
    sentences.push("The lessons that it cancelled go back on the timetable.");
    sentences.push("Parents are told, unless the closure is over.");
  }
  if (notice.start_time !== null) {
    sentences.push(
      "The lesson that it added is removed and parents are told, unless it has started.",
    );
  }
  if (notice.attachments.length > 0) {
    sentences.push("Its files are deleted too.");
  }
  return sentences.join(" ");
}

const styles = StyleSheet.create({
  deleteButton: { flexGrow: 1 },
  editButton: { flexGrow: 3 },
});
