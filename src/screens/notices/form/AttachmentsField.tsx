import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import type { PickedFile } from "@/adapters/filePicker";
import { Field } from "@/components/forms/Field";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import type { Uploader } from "@/hooks/uploader";

import {
  applyAttachmentLimits,
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MEGABYTES,
} from "./attachmentLimits";
import type { NoticeForm } from "./noticeSchema";
import { UploadRow } from "./UploadRow";

interface AttachmentsFieldProps {
  form: NoticeForm;
  uploader: Uploader<PickedFile>;
}

export function AttachmentsField({ form, uploader }: AttachmentsFieldProps) {
  const { filePicker } = useAdapters();
  const { field, fieldState } = useController({ control: form.control, name: "attachments" });
  const { ref, value: attachments, onChange } = field;
  const [pickerMessage, setPickerMessage] = useState("");
  const buttonProps = {
    isCompact: true,
    requiresConnection: true,
    disabled: attachments.length >= MAX_ATTACHMENT_COUNT,
    style: styles.button,
  };

  function addFiles(files: PickedFile[]) {
    // The value can change while a picker downloads or converts its files.
    const currentAttachments = form.getValues("attachments");
    const { acceptedFiles, errorMessages } = applyAttachmentLimits(
      files,
      currentAttachments.length,
    );
    setPickerMessage(errorMessages.join(" "));
    const newAttachments = acceptedFiles.map((file) => ({
      id: uploader.startUpload(file),
      name: file.name,
      size: file.size,
    }));
    form.setValue("attachments", [...currentAttachments, ...newAttachments], { shouldDirty: true });
  }

  function addPickerResult(result: Promise<PickedFile[]>) {
    result.then(addFiles, () => setPickerMessage(t`We couldn’t read that file. Please try again.`));
  }

  function removeAttachment(attachmentId: string) {
    uploader.cancelUpload(attachmentId);
    onChange(attachments.filter(({ id }) => id !== attachmentId));
  }

  return (
    <Field
      label={t`Attachments`}
      hint={t`Up to ${{ fileCount: MAX_ATTACHMENT_COUNT }} files of any type, ${{ megabytes: MAX_ATTACHMENT_MEGABYTES }} MB each.`}
      // The field's only error reports a pending upload. A finished upload does not revalidate the
      // form, so the error is hidden once no upload is pending.
      errorMessage={uploader.pendingUploads.length > 0 ? fieldState.error?.message : undefined}
      focusRef={ref}
    >
      <ShiftGuard>
        {attachments.map((attachment) => (
          <UploadRow
            key={attachment.id}
            attachment={attachment}
            upload={uploader.pendingUploads.find(({ id }) => id === attachment.id)}
            onRetry={uploader.retryUpload}
            onRemove={() => removeAttachment(attachment.id)}
          />
        ))}
      </ShiftGuard>
      {pickerMessage !== "" && <ErrorBanner message={pickerMessage} />}
      <Row wraps>
        <Button
          {...buttonProps}
          label={t`Add files`}
          icon="paperclip"
          variant="secondary"
          onPress={() => addPickerResult(filePicker.pickDocuments({ allowsMultiple: true }))}
        />
        <Button
          {...buttonProps}
          label={t`Add photos`}
          icon="image-outline"
          variant="secondary"
          onPress={() => addPickerResult(filePicker.pickPhotos())}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
