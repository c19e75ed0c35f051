import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import type { PickedFile } from "@/adapters/filePicker";
import { ProgressBar } from "@/components/dashboard/ProgressBar";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import type { PendingUpload } from "@/hooks/uploader";
import type { Attachment } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { isUnreachableError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";
import { joinDetails } from "@/utils/text";

import { FileIconTile } from "../FileIconTile";
import { formatFileSize } from "../noticeText";

interface UploadRowProps {
  attachment: Attachment;
  /** Undefined once the server has the file. */
  upload: PendingUpload<PickedFile> | undefined;
  onRetry: (upload: PendingUpload<PickedFile>) => void;
  onRemove: () => void;
}

export function UploadRow({ attachment, upload, onRetry, onRemove }: UploadRowProps) {
  const fileName = attachment.name;
  return (
    <View style={upload && styles.pending}>
      <ListRow
        title={fileName}
        description={joinDetails(formatFileSize(attachment.size), upload && describeUpload(upload))}
        leading={<FileIconTile fileName={fileName} />}
        trailing={
          <IconButton
            icon="close"
            variant="trailing"
            aria-label={t`Remove ${fileName}`}
            onPress={onRemove}
          />
        }
      />
      {upload && upload.error === undefined && (
        <ProgressBar aria-label={t`Uploading ${fileName}`} percent={upload.percent} />
      )}
      {upload?.error !== undefined && (
        <ErrorBanner
          message={getErrorMessage(upload.error)}
          isUnreachable={isUnreachableError(upload.error)}
          onRetry={() => onRetry(upload)}
        />
      )}
    </View>
  );
}

function describeUpload(upload: PendingUpload<PickedFile>): string {
  return upload.error === undefined
    ? t`Uploading ${{ percent: upload.percent }}%`
    : t`Not uploaded`;
}

const styles = StyleSheet.create({
  pending: { paddingBottom: spacing.sm },
});
