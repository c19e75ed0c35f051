import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Button } from "@/components/ui/Button";
import { buildSheetDraft, type Draft, type SheetDraft } from "@/drafts/draft";
import { getSheetKey, saveDraft } from "@/drafts/store";
import { type PublishOutcome, usePublishDraft } from "@/queries/gradingPublishing";
import { showSnackbar } from "@/state/snackbarStore";
import { isUnreachableError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

import { DraftConflictSheet } from "./DraftConflictSheet";

interface PublishFooterProps {
  sheetDraft: SheetDraft;
  onInvalidStudent: (studentId: string, fieldErrors: Record<string, string>) => void;
  onPublish?: () => void;
}

export function PublishFooter({ sheetDraft, onInvalidStudent, onPublish }: PublishFooterProps) {
  const navigation = useNavigation();
  const {
    mutate,
    reset,
    isPending,
    error,
    data,
    variables: sentDraft,
  } = usePublishDraft(sheetDraft);

  function handleOutcome(outcome: PublishOutcome) {
    if (outcome.type === "invalidShared") {
      navigation.navigate("GradingSharedValues", getSheetKey(sheetDraft.sheet));
    } else if (outcome.type === "invalidStudent") {
      onInvalidStudent(outcome.studentId, outcome.fieldErrors);
    } else if (outcome.type === "published") {
      void impactAsync(ImpactFeedbackStyle.Light);
      showSnackbar(formatPublishedMessage(outcome.studentCount));
      onPublish?.();
    }
  }

  function publishResolvedDraft(draft: Draft) {
    saveDraft(sheetDraft, draft);
    mutate(buildSheetDraft({ ...sheetDraft, draft }), { onSuccess: handleOutcome });
  }

  if (!sheetDraft.hasChanges && !isPending) {
    const isPublished = sheetDraft.rows.some(({ student }) => student.entry !== null);
    return <Button label={isPublished ? t`All published` : t`Nothing to publish yet`} disabled />;
  }
  const { pendingRows } = isPending ? sentDraft : sheetDraft;
  const studentCount = pendingRows.filter((row) => row.isIncluded).length;
  return (
    <>
      {error && (
        <ErrorBanner
          message={t`${{ reason: getErrorMessage(error) }} Your draft is kept.`}
          isUnreachable={isUnreachableError(error)}
        />
      )}
      <Button
        label={sheetDraft.studentId === undefined ? formatPublishLabel(studentCount) : t`Publish`}
        requiresConnection
        isLoading={isPending}
        onPress={() => mutate(sheetDraft, { onSuccess: handleOutcome })}
      />
      {data?.type === "conflict" && (
        <DraftConflictSheet
          sheetDraft={sheetDraft}
          onResolve={publishResolvedDraft}
          onClose={reset}
        />
      )}
    </>
  );
}

function formatPublishLabel(studentCount: number): string {
  return studentCount === 0
    ? t`Publish changes`
    : plural(studentCount, { one: "Publish for # student", other: "Publish for # students" });
}

function formatPublishedMessage(studentCount: number): string {
  return studentCount === 0
    ? t`Published changes`
    : plural(studentCount, { one: "Published for # student", other: "Published for # students" });
}
