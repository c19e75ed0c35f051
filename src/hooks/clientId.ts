import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

/** Returns an id that is stable while the form is open, so a retried create adds no second row. */
export function useClientId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}

/** Like `useClientId`, for a form that creates a list. Returns a function from index to id. */
export function useClientIdList(): (index: number) => string {
  const idsRef = useRef<string[]>([]);
  return (index) => {
    const id = idsRef.current[index] ?? randomUUID();
    idsRef.current[index] = id;
    return id;
  };
}
