import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/** Calls `onChange` with a copy of the values of `form` after each change to them. */
export function useFormChanges<Input extends FieldValues>(
  { getValues, subscribe }: Pick<UseFormReturn<Input>, "getValues" | "subscribe">,
  onChange: (values: Input) => void,
): void {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also notifies its subscribers without a change, as when a field array mounts.
        const json = JSON.stringify(values);
        if (json !== previousJson) {
          previousJson = json;
          handleChange(JSON.parse(json));
        }
      },
    });
  }, [getValues, subscribe]);
}
