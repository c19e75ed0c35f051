import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** Returns an id that is stable while the form is open, so a retried create adds no second row. */
export function useClientId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}
