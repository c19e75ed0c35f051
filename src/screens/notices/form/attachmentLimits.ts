import type { PickedFile } from "@/adapters/filePicker";

import { BYTES_PER_MEGABYTE } from "../noticeText";

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_MEGABYTES = 20;

interface LimitResult {
  acceptedFiles: PickedFile[];
  /** One for each limit that excluded a file. */
  refusalMessages: string[];
}

export function applyAttachmentLimits(files: PickedFile[], attachedCount: number): LimitResult {
  const maxSize = MAX_ATTACHMENT_MEGABYTES * BYTES_PER_MEGABYTE;
  const filesWithinSize = files.filter((file) => file.size <= maxSize);
  const acceptedFiles = filesWithinSize.slice(0, MAX_ATTACHMENT_COUNT - attachedCount);
  const refusalMessages = files
    .filter((file) => file.size > maxSize)
    .map((file) => `${file.name} is over ${MAX_ATTACHMENT_MEGABYTES} MB, so it wasn’t added.`);
  if (acceptedFiles.length < filesWithinSize.length) {
    refusalMessages.push(
      `A notice holds up to ${MAX_ATTACHMENT_COUNT} files, so the rest weren’t added.`,
    );
  }
  return { acceptedFiles, refusalMessages };
}
