import { type FieldValues, useFormState } from "react-hook-form";

import { Screen, type ScreenProps } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import type { EditForm } from "@/hooks/editForm";
import type { ApiForm } from "@/hooks/forms";
import { useUnsavedInputPrompt } from "@/hooks/unsavedInput";

import { ConflictSheet } from "./ConflictSheet";
import { FormBanner, type FormBannerProps } from "./FormBanner";
import { SubmitButton } from "./SubmitButton";

interface FormScreenProps<Input extends FieldValues, Output> extends Omit<ScreenProps, "footer"> {
  /** Its `onSubmit` navigates away after saving. */
  form: ApiForm<Input, Output> | EditForm<Input, Output>;
  submitLabel: string;
}

export function FormScreen<Input extends FieldValues, Output>({
  children,
  ...layoutProps
}: FormScreenProps<Input, Output>) {
  return (
    <FormLayout {...layoutProps}>
      <ScrollBody>{children}</ScrollBody>
    </FormLayout>
  );
}

/** A `FormScreen` whose child does its own scrolling, such as a `QueryList`. */
export function FormLayout<Input extends FieldValues, Output>({
  form,
  submitLabel,
  hasOfflineBanner,
  children,
  ...screenProps
}: FormScreenProps<Input, Output> & Omit<FormBannerProps<Input, Output>, "form">) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useUnsavedInputPrompt(isDirty && !isSubmitting);
  const footer = (
    <>
      <FormBanner form={form} hasOfflineBanner={hasOfflineBanner} />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      {children}
      {"conflicts" in form && form.conflicts.length > 0 && (
        <ConflictSheet form={form} submitLabel={submitLabel} />
      )}
    </Screen>
  );
}
