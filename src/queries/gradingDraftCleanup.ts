import { useEffect } from "react";

import { filterStudents, useGradingStore } from "@/drafts/store";
import { useAccount } from "@/hooks/account";
import * as api from "@/services/generated/api";
import { useIsOffline } from "@/state/connectionStore";

/** Removes deleted students from the drafts on mount, after a deletion and after an outage. */
export function useGradingDraftCleanup(): void {
  const deletedStudentCount = useAccount().deleted_student_count;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (deletedStudentCount > 0 && !isOffline) {
      const { drafts } = useGradingStore.getState();
      void Promise.allSettled(drafts.map(({ classId, date }) => cleanUpDraft(classId, date)));
    }
  }, [deletedStudentCount, isOffline]);
}

async function cleanUpDraft(class_id: string, date: string): Promise<void> {
  const { sheet } = await api.getGrading({ class_id, date, part: "sheet" });
  if (sheet !== null) {
    filterStudents(sheet, (studentId) => sheet.students.some(({ id }) => id === studentId));
  }
}
