import { t } from "@lingui/core/macro";
import { ActivityIndicator } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useOpenAttachment } from "@/queries/attachments";
import type { Attachment } from "@/services/generated/api.schemas";
import { useColors } from "@/theme";

import { FileIconTile } from "../FileIconTile";
import { formatFileSize } from "../noticeText";

export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  return (
    <>
      <SectionHeading title={t`Attachments`} />
      <ListCard>
        {attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
      </ListCard>
    </>
  );
}

function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const colors = useColors();
  const openAttachment = useOpenAttachment();
  return (
    <ListRow
      title={attachment.name}
      description={formatFileSize(attachment.size)}
      leading={<FileIconTile fileName={attachment.name} />}
      trailing={
        openAttachment.isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="open-in-new" color="textSecondary" />
        )
      }
      requiresConnection
      disabled={openAttachment.isPending}
      onPress={() => openAttachment.mutate(attachment.id)}
    />
  );
}
