import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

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
  const { reset, subscribe } = form;
  const savedJsonRef = useRef(JSON.stringify(values));

  const saveValues = useEffectEvent((formValues: Input) => {
    // A field array also notifies subscribers when it mounts.
    const json = JSON.stringify(formValues);
    if (json !== savedJsonRef.current) {
      savedJsonRef.current = json;
      onChange(JSON.parse(json));
    }
  });
  const loadValues = useEffectEvent(() => {
    const json = JSON.stringify(values);
    if (json !== savedJsonRef.current) {
      savedJsonRef.current = json;
      reset(values);
    }
  });

  useEffect(() => loadValues(), [version]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => saveValues(state.values) }),
    [subscribe],
  );

  return form;
}
