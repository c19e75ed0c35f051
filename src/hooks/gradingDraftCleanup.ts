import { useEffect } from "react";

import * as api from "@/services/generated/api";
import { useIsOffline } from "@/state/connectionStore";
import { removeUnlistedStudents, type SheetKey, useGradingStore } from "@/state/gradingStore";

import { useAccount } from "./account";

/** Removes deleted students from the drafts on mount, after a deletion and after an outage. */
export function useGradingDraftCleanup(): void {
  const deletedStudentCount = useAccount().deleted_student_count;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (deletedStudentCount > 0 && !isOffline) {
      void Promise.allSettled(useGradingStore.getState().drafts.map(cleanUpDraft));
    }
  }, [deletedStudentCount, isOffline]);
}

async function cleanUpDraft({ classId, date }: SheetKey): Promise<void> {
  const { sheet } = await api.getGrading({ class_id: classId, date });
  if (sheet !== null) {
    removeUnlistedStudents(sheet);
  }
}
