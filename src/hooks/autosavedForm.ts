import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { useFormChanges } from "./formChanges";

interface AutosavedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** The draft's current values. The form takes them at first, and whenever `version` changes. */
  values: DefaultValues<NoInfer<Input>>;
  version?: string | null;
  /** Receives a copy of the values after each edit, whether they are valid or not. */
  onChange: (values: NoInfer<Input>) => void;
}

/** A form that edits a local draft, and validates each field as it changes. */
export function useAutosavedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  values,
  version,
  onChange,
}: AutosavedFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    mode: "onChange",
    defaultValues: values,
  });

  const savedJsonRef = useRef(JSON.stringify(values));

  useFormChanges(form, (formValues) => {
    // `loadValues` also changes the form.
    const json = JSON.stringify(formValues);
    if (json !== savedJsonRef.current) {
      savedJsonRef.current = json;
      onChange(formValues);
    }
  });
  const loadValues = useEffectEvent(() => {
    const json = JSON.stringify(values);
    if (json !== savedJsonRef.current) {
      savedJsonRef.current = json;
      form.reset(values);
    }
  });

  useEffect(() => loadValues(), [version]);

  return form;
}
