import { type FieldValues, useController } from "react-hook-form";

import { Field, type FormFieldProps } from "@/components/forms/Field";
import { Input } from "@/components/forms/Input";
import { sizes } from "@/theme";

import { SharedValueButton } from "./SharedValueButton";
import { SuggestionChips } from "./SuggestionChips";

interface GradeTextFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  placeholder: string;
  /** The teacher's recent phrases, offered as chips. */
  phrases?: string[];
  /** Shown while the field's value is null. */
  sharedValue?: string;
  isCompact?: boolean;
  isNumeric?: boolean;
}

export function GradeTextField<Values extends FieldValues, Output>({
  control,
  name,
  placeholder,
  phrases = [],
  sharedValue = "",
  isCompact,
  isNumeric,
  ...fieldProps
}: GradeTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const text: string = value ?? sharedValue;
  return (
    <>
      <Field {...fieldProps} errorMessage={fieldState.error?.message}>
        <Input
          ref={ref}
          aria-label={fieldProps.label}
          placeholder={placeholder}
          inputMode={isNumeric ? "numeric" : "text"}
          multiline={!isNumeric}
          style={isCompact && { minHeight: sizes.input }}
          value={text}
          isInvalid={fieldState.invalid}
          onChangeText={onChange}
        />
        <SharedValueButton
          label={fieldProps.label}
          ownValue={value}
          sharedValue={sharedValue}
          onChange={onChange}
        />
      </Field>
      <SuggestionChips
        suggestions={phrases.filter((phrase) => !text.includes(phrase))}
        onSelect={(phrase) => onChange(appendPhrase(text.trimEnd(), phrase))}
      />
    </>
  );
}

function appendPhrase(text: string, phrase: string): string {
  if (text === "") {
    return phrase;
  }
  return /[.!?,;:]$/.test(text) ? `${text} ${phrase}` : `${text}. ${phrase}`;
}
