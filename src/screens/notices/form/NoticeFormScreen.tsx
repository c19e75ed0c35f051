import { msg, t } from "@lingui/core/macro";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { listNoticeTypeOptions } from "@/components/notices/noticeTypes";
import { useTimetableWrite } from "@/components/timetable/useTimetableWrite";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useAttachmentUploader } from "@/queries/attachments";
import { useClassesQuery } from "@/queries/classes";
import { fetchNotice, saveNotice } from "@/queries/notices";
import { showSnackbar } from "@/state/snackbarStore";

import { NoticeCard } from "../NoticeCard";
import { AttachmentsField } from "./AttachmentsField";
import { buildNoticeMergeRules } from "./noticeMergeRules";
import { buildNoticeDraft, createNoticeSchema, getDefaultFields } from "./noticeSchema";
import { RecipientsField } from "./RecipientsField";
import { ScheduleFields } from "./ScheduleFields";

const CREATE_MODE = {
  title: msg`New notice`,
  saveLabel: msg`Post notice`,
  savedMessage: msg`Notice posted`,
};
const EDIT_MODE = {
  title: msg`Edit notice`,
  saveLabel: msg`Save changes`,
  savedMessage: msg`Notice saved`,
};

export function NoticeFormScreen({ route }: StackScreenProps<"NoticeForm">) {
  const { closeScreen } = useScreenExit();
  const notice = route.params?.notice;
  const mode = notice ? EDIT_MODE : CREATE_MODE;
  const clientId = useClientId();
  const noticeId = notice?.id ?? clientId;
  const classesQuery = useClassesQuery();
  const uploader = useAttachmentUploader();
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const form = useEditForm({
    schema: createNoticeSchema().refine(() => uploader.pendingUploads.length === 0, {
      path: ["attachments"],
      error: t`A file isn’t uploaded yet. Wait for it, or remove it.`,
    }),
    defaultValues: getDefaultFields(notice),
    record: notice,
    fetchRecord: fetchNotice,
    getRecordValues: getDefaultFields,
    mergeRules: buildNoticeMergeRules(classesQuery.lastData ?? []),
    onSubmit(values, baseNotice) {
      const courseClass = classesQuery.lastData?.find(({ id }) => id === values.class_id);
      return writeTimetable({
        overline: t`As parents see it`,
        title: t`Preview`,
        introduction: (
          <>
            {baseNotice?.version !== notice?.version && (
              <Banner
                tone="info"
                icon="account-edit-outline"
                message={t`This includes changes that a colleague saved while you were editing.`}
              />
            )}
            <NoticeCard notice={{ ...values, class_name: courseClass?.name ?? null }} />
          </>
        ),
        confirmLabel: t(mode.saveLabel),
        write: (params) => saveNotice(buildNoticeDraft(noticeId, values), baseNotice, params),
        onSaved: () => {
          showSnackbar(t(mode.savedMessage));
          closeScreen();
        },
      });
    },
  });

  return (
    <FormScreen overline={t`Notices`} title={t(mode.title)} form={form} submitLabel={t`Preview`}>
      <Card>
        <ChoiceField
          control={form.control}
          name="type"
          label={t`Type`}
          options={listNoticeTypeOptions()}
        />
        <RecipientsField form={form} classesQuery={classesQuery} />
        <ScheduleFields form={form} />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t`Title`}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("body")}
        />
        <TextField
          control={form.control}
          name="body"
          label={t({ message: "Message", context: "the body of a notice" })}
          multiline
        />
      </Card>
      <Card>
        <AttachmentsField form={form} uploader={uploader} />
      </Card>
      {changeSheet}
    </FormScreen>
  );
}
