import { t } from "@lingui/core/macro";
import { useRef } from "react";

import { requestConfirmation } from "@/state/confirmationStore";
import { ApiError } from "@/utils/apiError";

interface CheckedWrite<Result> {
  values: { name: string; birth_date: string };
  write: (checksPlausibility: boolean) => Promise<Result>;
  /** Submits the form again after the user has confirmed `values`. */
  onConfirm: () => void;
}

/** Returns a function that saves a student, and asks for confirmation after `doubtful_student`. */
export function usePlausibilityCheck(confirmLabel: string) {
  const confirmedKeyRef = useRef("");

  return async function saveStudent<Result>({ values, write, onConfirm }: CheckedWrite<Result>) {
    const key = `${values.birth_date} ${values.name}`;
    const checksPlausibility = key !== confirmedKeyRef.current;
    return write(checksPlausibility).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === "doubtful_student") {
        requestConfirmation({
          title: t`Is this right?`,
          message: error.message,
          confirmLabel,
          onConfirm() {
            confirmedKeyRef.current = key;
            onConfirm();
          },
        });
      }
      throw error;
    });
  };
}
