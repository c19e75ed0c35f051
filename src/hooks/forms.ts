import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { useEffect, useRef } from "react";
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { showSnackbar } from "@/state/snackbarStore";
import { ApiError, isUnreachableError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

import { useFormChanges } from "./formChanges";

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection is shown in the form, which keeps its input. */
  onSubmit: (values: Output) => Promise<unknown>;
}

export type ApiForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submitForm: () => void;
};

/** A form that `schema` validates. Name its fields as the API does, to show the server's errors. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const isMountedRef = useRef(false);
  const isSubmittingRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useFormChanges(form, () => clearOutdatedErrors(form));

  function showError(error: unknown) {
    if (!isMountedRef.current) {
      showSnackbar(t`We couldn’t save that. ${{ reason: getErrorMessage(error) }}`);
      return;
    }
    const hasFieldError = error instanceof ApiError && showFieldErrors(form, error.fields);
    if (!hasFieldError) {
      const type = isUnreachableError(error) ? "unreachable" : "rejected";
      form.setError("root.request", { type, message: getErrorMessage(error) });
    }
  }

  function submitForm() {
    // The keyboard's return key stays enabled while the submit button is disabled.
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const submitValues = form.handleSubmit((values) => onSubmit(values).catch(showError));
    void submitValues().finally(() => {
      isSubmittingRef.current = false;
    });
  }

  return { ...form, submitForm };
}

/** Sets `messages` by field path and focuses the first. Returns whether any path is a field. */
export function showFieldErrors<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, "getValues" | "setError">,
  messages: Record<string, string>,
): boolean {
  const paths = filterFieldPaths(form.getValues(), Object.keys(messages));
  for (const [index, path] of paths.entries()) {
    form.setError(path, { message: messages[path] }, { shouldFocus: index === 0 });
  }
  return paths.length > 0;
}

/** The form revalidates only the edited field, but an edit can also correct any other error. */
function clearOutdatedErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): void {
  const values = form.getValues();
  const names = filterFieldPaths(values, Object.keys(values));
  const invalidNames = names.filter((name) => form.getFieldState(name).invalid);
  form.clearErrors("root");
  if (invalidNames.length > 0) {
    void form.trigger(invalidNames);
  }
}

function filterFieldPaths<Input extends FieldValues>(values: Input, paths: string[]) {
  return paths.filter((path): path is FieldPath<Input> => get(values, path) !== undefined);
}
