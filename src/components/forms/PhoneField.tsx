import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField icon="phone-outline" inputMode="tel" autoComplete="tel" {...props} />;
}
