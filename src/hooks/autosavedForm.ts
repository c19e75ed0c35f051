import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

interface AutosavedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Receives a copy of the values after each edit, whether they are valid or not. */
  onChange: (values: NoInfer<Input>) => void;
}

/** A form that edits a local draft, and validates each field as it changes. */
export function useAutosavedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onChange,
}: AutosavedFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    mode: "onChange",
    defaultValues,
  });
  const { getValues, subscribe } = form;
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    let savedJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // A field array also notifies subscribers when it mounts.
        const json = JSON.stringify(values);
        if (json !== savedJson) {
          savedJson = json;
          handleChange(JSON.parse(json));
        }
      },
    });
  }, [getValues, subscribe]);

  return form;
}
