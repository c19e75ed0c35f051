import { useEffect } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { getConsentedChildIds, getPhotoConsentedChildIds } from "@/utils/accounts";

import { useAccount } from "./account";

/**
 * Deletes the app's unencrypted copies of picked and shared files on mount. Shared files are also
 * deleted when access to a child or a child's photos changes, or a student is deleted.
 */
export function useFileCleanup(): void {
  const { filePicker, sharing } = useAdapters();
  const account = useAccount();
  const childIdList = getConsentedChildIds(account).join(",");
  const photoChildIdList = getPhotoConsentedChildIds(account).join(",");
  useEffect(() => {
    void filePicker.deleteCopies();
  }, [filePicker]);
  useEffect(() => {
    void sharing.deleteSharedFiles();
  }, [sharing, childIdList, photoChildIdList, account.deleted_student_count]);
}
