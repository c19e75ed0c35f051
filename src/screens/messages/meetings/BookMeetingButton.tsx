import { useState } from "react";

import { Button } from "@/components/ui/Button";

import { BookMeetingSheet } from "./BookMeetingSheet";

export function BookMeetingButton({ studentId }: { studentId: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftNote, setDraftNote] = useState("");

  function handleClose(unsentNote: string) {
    setDraftNote(unsentNote);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        label="Book Meeting"
        icon="calendar-account-outline"
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BookMeetingSheet studentId={studentId} initialNote={draftNote} onClose={handleClose} />
      )}
    </>
  );
}
