import { type FieldValues, useController } from "react-hook-form";

import { Field, type FormFieldProps } from "@/components/forms/Field";
import { Input } from "@/components/forms/Input";
import { sizes } from "@/theme";

import { SuggestionChips } from "./SuggestionChips";

interface PhraseFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  phrases: string[];
  placeholder: string;
  isCompact?: boolean;
}

/** A multiline text field with chips that append the teacher's recent phrases. */
export function PhraseField<Values extends FieldValues, Output>({
  control,
  name,
  phrases,
  placeholder,
  isCompact,
  ...fieldProps
}: PhraseFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <>
      <Field {...fieldProps} errorMessage={fieldState.error?.message}>
        <Input
          ref={ref}
          aria-label={fieldProps.label}
          placeholder={placeholder}
          multiline
          style={isCompact && { minHeight: sizes.input }}
          value={value}
          isInvalid={fieldState.invalid}
          onChangeText={onChange}
        />
      </Field>
      <SuggestionChips
        suggestions={phrases.filter((phrase) => !value.includes(phrase))}
        onSelect={(phrase) => onChange(appendPhrase(value.trimEnd(), phrase))}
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
