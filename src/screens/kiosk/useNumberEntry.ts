import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useState } from "react";

import { useVisitMutation, type VisitAction } from "@/queries/keypad";
import type { Visit } from "@/services/generated/api.schemas";

const IDLE_TIMEOUT_MS = 10_000;
const RESULT_TIMEOUT_MS = 5_000;

interface NumberEntry {
  digits: string;
  visit?: Visit;
  error?: Error;
}

const EMPTY_ENTRY: NumberEntry = { digits: "" };

/** One student's turn at the keypad. It resets after a timeout, except during a request. */
export function useNumberEntry(maxDigitCount: number) {
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  const { mutate, isPending } = useVisitMutation();

  useEffect(() => {
    if (isPending) {
      return;
    }
    const timeoutId = setTimeout(() => setEntry(EMPTY_ENTRY), getResetTimeout(entry));
    return () => clearTimeout(timeoutId);
  }, [entry, isPending]);

  function sendNumber(action: VisitAction, digits = entry.digits) {
    void impactAsync(ImpactFeedbackStyle.Light);
    mutate(
      { action, number: digits },
      {
        onSuccess: (visit) => setEntry({ digits, visit }),
        onError: (error) => setEntry({ digits, error }),
      },
    );
  }

  function appendDigit(digit: string) {
    const digits = entry.digits + digit;
    if (digits.length <= maxDigitCount) {
      setEntry({ digits });
    }
    if (digits.length === maxDigitCount) {
      sendNumber("lookup", digits);
    }
  }

  return {
    ...entry,
    isPending,
    appendDigit,
    deleteDigit: () => setEntry({ digits: entry.digits.slice(0, -1) }),
    sendNumber,
    resetEntry: () => setEntry(EMPTY_ENTRY),
  };
}

function getResetTimeout({ visit, error }: NumberEntry): number {
  const isFinished = error || visit?.state === "just_arrived" || visit?.state === "left";
  return isFinished ? RESULT_TIMEOUT_MS : IDLE_TIMEOUT_MS;
}
