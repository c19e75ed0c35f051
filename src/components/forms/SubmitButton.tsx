import type { ComponentProps } from "react";
import { type FieldValues, useFormState } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import type { ApiForm } from "@/hooks/forms";

interface SubmitButtonProps<Input extends FieldValues, Output> extends ComponentProps<
  typeof Button
> {
  form: ApiForm<Input, Output>;
}

export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...buttonProps
}: SubmitButtonProps<Input, Output>) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      requiresConnection
      isLoading={isSubmitting}
      onPress={form.submitForm}
      {...buttonProps}
    />
  );
}
