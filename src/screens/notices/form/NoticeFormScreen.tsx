import { useState } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { NOTICE_TYPE_OPTIONS } from "@/components/notices/noticeTypes";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useUploader } from "@/queries/attachments";
import { useClassesQuery } from "@/queries/classes";
import { createNotice, fetchNotice, previewNotice, updateNotice } from "@/queries/notices";
import type { NoticeDraftEdit } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

import { AttachmentsField } from "./AttachmentsField";
import { buildNoticeMergeRules } from "./noticeMergeRules";
import {
  buildNoticeDraft,
  getDefaultFields,
  noticeSchema,
  type NoticeValues,
} from "./noticeSchema";
import { type NoticePreview, PreviewSheet } from "./PreviewSheet";
import { RecipientsField } from "./RecipientsField";
import { ScheduleFields } from "./ScheduleFields";

const CREATE_MODE = {
  title: "New notice",
  saveLabel: "Post notice",
  savedMessage: "Notice posted",
  saveDraft: createNotice,
};
const EDIT_MODE = {
  title: "Edit notice",
  saveLabel: "Save changes",
  savedMessage: "Notice saved",
  saveDraft: updateNotice,
};

/** The first submission opens the preview, and the one from the preview saves. */
export function NoticeFormScreen({ route }: StackScreenProps<"NoticeForm">) {
  const { closeScreen } = useScreenExit();
  const notice = route.params?.notice;
  const mode = notice ? EDIT_MODE : CREATE_MODE;
  const clientId = useClientId();
  const noticeId = notice?.id ?? clientId;
  const classesQuery = useClassesQuery();
  const uploader = useUploader();
  const [preview, setPreview] = useState<NoticePreview | null>(null);
  const form = useEditForm({
    schema: noticeSchema.refine(() => uploader.pendingUploads.length === 0, {
      path: ["attachments"],
      error: "A file isn’t uploaded yet. Wait for it, or remove it.",
    }),
    defaultValues: getDefaultFields(notice),
    record: notice,
    fetchRecord: fetchNotice,
    getRecordValues: getDefaultFields,
    mergeRules: buildNoticeMergeRules(classesQuery.lastData ?? []),
    onSubmit(values, baseNotice) {
      const draft = { ...buildNoticeDraft(noticeId, values), base_version: baseNotice?.version };
      // After a merge, the open preview no longer shows what would be saved.
      const isPreviewed = preview !== null && preview.baseVersion === draft.base_version;
      return isPreviewed ? saveNotice(draft) : openPreview(draft, values);
    },
  });

  async function openPreview(draft: NoticeDraftEdit, values: NoticeValues) {
    const effects = await previewNotice(draft);
    const courseClass = classesQuery.data?.find(({ id }) => id === values.class_id);
    setPreview({
      notice: { ...values, class_name: courseClass?.name ?? null },
      effects,
      baseVersion: draft.base_version,
    });
  }

  async function saveNotice(draft: NoticeDraftEdit) {
    // The sheet also closes after a failure, because it covers the form's error messages.
    await mode.saveDraft(draft).finally(() => setPreview(null));
    showSnackbar(mode.savedMessage);
    closeScreen();
  }

  return (
    <FormScreen overline="Notices" title={mode.title} form={form} submitLabel="Preview">
      <Card>
        <ChoiceField
          control={form.control}
          name="type"
          label="Type"
          options={NOTICE_TYPE_OPTIONS}
        />
        <RecipientsField form={form} classesQuery={classesQuery} />
        <ScheduleFields form={form} />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="title"
          label="Title"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("body")}
        />
        <TextField control={form.control} name="body" label="Message" multiline />
      </Card>
      <Card>
        <AttachmentsField form={form} uploader={uploader} />
      </Card>
      {preview && (
        <PreviewSheet preview={preview} onClose={() => setPreview(null)}>
          {form.hasMergedChanges && (
            <Banner
              tone="info"
              icon="account-edit-outline"
              message="This includes changes that a colleague saved while you were editing."
            />
          )}
          <SubmitButton form={form} label={mode.saveLabel} />
        </PreviewSheet>
      )}
    </FormScreen>
  );
}
