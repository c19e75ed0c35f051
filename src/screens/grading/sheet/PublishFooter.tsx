import { useNavigation } from "@react-navigation/native";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Button } from "@/components/ui/Button";
import { type SheetDraft, usePublishDraft } from "@/queries/gradingDraft";
import { getSheetKey } from "@/state/gradingStore";
import { showSnackbar } from "@/state/snackbarStore";
import { getErrorMessage, isUnreachableError } from "@/utils/apiError";
import { hasPublishedEntries } from "@/utils/grading/draft";
import { findInvalidStudent, findRejectedStudent } from "@/utils/grading/publishErrors";
import { sharedSchema } from "@/utils/grading/schemas";
import { formatCount } from "@/utils/text";

export function PublishFooter({ sheetDraft }: { sheetDraft: SheetDraft }) {
  const navigation = useNavigation();
  const { sheet, draft, pendingRows } = sheetDraft;
  const { mutate, isPending, error, variables: sentRows = [] } = usePublishDraft(sheetDraft);
  const sheetKey = getSheetKey(sheet);
  const studentCount = formatCount((isPending ? sentRows : pendingRows).length, "student");

  function publishDraft() {
    const invalidStudent = findInvalidStudent(pendingRows);
    if (!sharedSchema.safeParse(draft.shared).success) {
      navigation.navigate("GradingSharedValues", sheetKey);
    } else if (invalidStudent) {
      navigation.navigate("GradingStudent", { ...sheetKey, ...invalidStudent });
    } else {
      mutate(pendingRows, { onSuccess: handleSuccess, onError: openRejectedStudent });
    }
  }

  function handleSuccess() {
    void impactAsync(ImpactFeedbackStyle.Light);
    showSnackbar(`Published for ${studentCount}`);
  }

  function openRejectedStudent(publishError: Error) {
    const rejectedStudent = findRejectedStudent(pendingRows, publishError);
    if (rejectedStudent) {
      navigation.navigate("GradingStudent", { ...sheetKey, ...rejectedStudent });
    }
  }

  if (pendingRows.length === 0 && !isPending) {
    const label = hasPublishedEntries(sheet) ? "All published" : "Nothing to publish yet";
    return <Button label={label} disabled />;
  }
  return (
    <>
      {error && !findRejectedStudent(sentRows, error) && (
        <ErrorBanner
          message={`${getErrorMessage(error)} Your draft is kept.`}
          isUnreachable={isUnreachableError(error)}
        />
      )}
      <Button
        label={`Publish for ${studentCount}`}
        requiresConnection
        isLoading={isPending}
        onPress={publishDraft}
      />
    </>
  );
}
