import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { performWrite, showErrorSnackbar } from "@/hooks/mutations";
import type { TimetableChange, TimetableWrite } from "@/services/generated/api.schemas";

import { ChangeSheet, type ChangeSheetProps, type ChangeSheetText } from "./ChangeSheet";

interface TimetableWriteOptions<Result> extends ChangeSheetText {
  /** Calls a route that accepts `preview`. */
  write: (params: { preview: boolean }) => Promise<Result>;
  onSaved: (result: Result) => void;
}

/**
 * `writeTimetable` previews a write, and saves it after a confirmation in `changeSheet`. Without
 * an `introduction`, a change that needs no confirmation is saved at once.
 * It rejects if a request fails.
 */
export function useTimetableWrite() {
  const [sheetProps, setSheetProps] = useState<Omit<ChangeSheetProps, "isSaving"> | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  // Closing the screen settles a write that still awaits its confirmation.
  useEffect(() => () => sheetProps?.onAnswer(false), [sheetProps]);

  async function confirmAndSave<Result extends TimetableWrite>({
    write,
    onSaved,
    ...text
  }: TimetableWriteOptions<Result>) {
    const { timetable_change: change } = await write({ preview: true });
    if (needsConfirmation(change) || text.introduction !== undefined) {
      const isConfirmed = await new Promise<boolean>((onAnswer) =>
        setSheetProps({ ...text, change, onAnswer }),
      );
      if (!isConfirmed) {
        return;
      }
    }
    setIsSaving(true);
    onSaved(await performWrite(write({ preview: false })));
  }

  function writeTimetable<Result extends TimetableWrite>(options: TimetableWriteOptions<Result>) {
    // The sheet also closes after a failure, because it would cover the error message.
    return confirmAndSave(options).finally(() => {
      setSheetProps(null);
      setIsSaving(false);
    });
  }

  const changeSheet = sheetProps && <ChangeSheet {...sheetProps} isSaving={isSaving} />;
  return { writeTimetable, changeSheet };
}

/** Like `useTimetableWrite`, for a write that a button starts. A failure is shown in a snackbar. */
export function useTimetableAction() {
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const { mutate, isPending } = useMutation({
    mutationFn: writeTimetable<TimetableWrite>,
    onError: showErrorSnackbar,
  });
  return { startAction: mutate, isPending, changeSheet };
}

/** Adding lessons of which no guardian is notified, as for a new student, needs no confirmation. */
function needsConfirmation({ effects, notified_guardian_count }: TimetableChange): boolean {
  return notified_guardian_count > 0 || effects.some((effect) => effect.kind !== "added");
}
