import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { useHasLargeText } from "@/hooks/windowSize";
import { sizes, spacing } from "@/theme";

import { Input } from "./Input";

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, value, onChangeText }: SearchInputProps) {
  const hasLargeText = useHasLargeText();
  const hasValue = value !== "";
  return (
    <View style={styles.container}>
      <Input
        icon="magnify"
        aria-label={label}
        placeholder={hasLargeText ? t`Search` : label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={hasValue && styles.clearableInput}
        onChangeText={onChangeText}
      />
      {hasValue && (
        <IconButton
          icon="close"
          aria-label={t`Clear`}
          variant="plain"
          style={styles.clearButton}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  clearableInput: { paddingRight: sizes.input },
  clearButton: { position: "absolute", right: spacing.xs },
});
