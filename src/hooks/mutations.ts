import { useMutation } from "@tanstack/react-query";

import { invalidateAllQueries } from "@/services/queryClient";
import { showSnackbar } from "@/state/snackbarStore";
import { hasErrorStatus } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

// These statuses mean that the screen shows outdated data.
const STALE_DATA_STATUSES = [404, 409];

type Write<Input, Result> = (input: Input) => Promise<Result>;

/** Awaits `request` and then the refetch of the visible screen, so the caller sees fresh data. */
export async function performWrite<Result>(request: Promise<Result>): Promise<Result> {
  try {
    const result = await request;
    await invalidateAllQueries();
    return result;
  } catch (error) {
    if (hasErrorStatus(error, STALE_DATA_STATUSES)) {
      void invalidateAllQueries();
    }
    throw error;
  }
}

/** A write that a button starts. A failure is shown in a snackbar. */
export function useActionMutation<Result, Input = void>(
  write: Write<Input, Result>,
  onSuccess?: (result: Result, input: Input) => void,
) {
  return useMutation({
    mutationFn: (input: Input) => performWrite(write(input)),
    onSuccess,
    onError: showErrorSnackbar,
  });
}

export function showErrorSnackbar(error: Error): void {
  showSnackbar(getErrorMessage(error));
}
