import { t } from "@lingui/core/macro";

import type { PickedFile } from "@/adapters/filePicker";
import { MAX_NAME_LENGTH } from "@/utils/schemas";

import { BYTES_PER_MEGABYTE } from "../noticeText";

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_MEGABYTES = 20;

interface LimitResult {
  acceptedFiles: PickedFile[];
  errorMessages: string[];
}

export function applyAttachmentLimits(files: PickedFile[], attachedCount: number): LimitResult {
  const validFiles = files.filter((file) => getLimitError(file) === null);
  const acceptedFiles = validFiles.slice(0, MAX_ATTACHMENT_COUNT - attachedCount);
  const errorMessages = files.map(getLimitError).filter((message) => message !== null);
  if (acceptedFiles.length < validFiles.length) {
    errorMessages.push(
      t`A notice holds up to ${{ fileCount: MAX_ATTACHMENT_COUNT }} files, so the rest weren’t added.`,
    );
  }
  return { acceptedFiles, errorMessages };
}

function getLimitError({ name, size }: PickedFile): string | null {
  if (size > MAX_ATTACHMENT_MEGABYTES * BYTES_PER_MEGABYTE) {
    return t`${name} is over ${{ megabytes: MAX_ATTACHMENT_MEGABYTES }} MB, so it wasn’t added.`;
  }
  // iOS decomposes file names, and the server counts composed characters.
  if (name.normalize().length > MAX_NAME_LENGTH) {
    return t`${name} wasn’t added. Shorten its name to ${{ maxLength: MAX_NAME_LENGTH }} characters.`;
  }
  return null;
}
