import { useEffect, useState } from "react";

const DEBOUNCE_DELAY_MS = 200;

/** Returns `value` once it has not changed for DEBOUNCE_DELAY_MS. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
