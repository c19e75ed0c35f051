import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { requestConfirmation } from "@/state/confirmationStore";
import { ApiError, getErrorMessage, isUnreachableError } from "@/utils/apiError";

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection is shown in the form, which keeps its input. */
  onSubmit: (values: Output) => Promise<unknown>;
}

export type ApiForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submit: () => void;
};

/** A form that `schema` validates. Name its fields as the API does, to show the server's errors. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function isFieldPath(path: string): path is FieldPath<Input> {
    return get(form.getValues(), path) !== undefined;
  }

  function showError(error: unknown) {
    let hasFieldError = false;
    for (const [path, message] of Object.entries(error instanceof ApiError ? error.fields : {})) {
      if (isFieldPath(path)) {
        form.setError(path, { message }, { shouldFocus: !hasFieldError });
        hasFieldError = true;
      }
    }
    if (!hasFieldError) {
      const type = isUnreachableError(error) ? "unreachable" : "refused";
      form.setError("root.request", { type, message: getErrorMessage(error) });
    }
  }

  const submitValues = form.handleSubmit((values) => onSubmit(values).catch(showError));
  return { ...form, submit: () => void submitValues() };
}

/** Asks for confirmation before the screen closes while `hasUnsavedInput` is true. */
export function useUnsavedInputPrompt(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    requestConfirmation({
      title: "Discard your changes?",
      message: "What you entered here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });
}
