import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { TextField } from "@/components/forms/TextField";
import { typography } from "@/theme";

import { CODE_LANGUAGES } from "../codeLanguages";
import { MAX_CODE_LINE_COUNT, type ProjectApiForm } from "./projectSchema";

export function LinkAndCodeFields({ form: { control } }: { form: ProjectApiForm }) {
  const hasCode = useWatch({ control, name: "code" }) !== "";
  const inputProps = { control, autoCapitalize: "none", autoCorrect: false } as const;
  const languageOptions = Object.entries(CODE_LANGUAGES).map(([value, { label }]) => ({
    value,
    label: t(label),
  }));
  return (
    <>
      <TextField
        {...inputProps}
        name="link"
        label={t`Link (optional)`}
        placeholder="scratch.mit.edu/…"
        inputMode="url"
      />
      <TextField
        {...inputProps}
        name="code"
        label={t`Code (optional)`}
        hint={t`Paste up to ${{ lineCount: MAX_CODE_LINE_COUNT }} lines.`}
        multiline
        inputStyle={[typography.code, hasCode && styles.filledCode]}
      />
      {hasCode && (
        <ChoiceField
          control={control}
          name="code_language"
          label={t`Language`}
          options={languageOptions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filledCode: { height: 200 },
});
