import { t } from "@lingui/core/macro";
import { Text as NativeText, ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { CodeTokenKind, Project } from "@/services/generated/api.schemas";
import { type ColorName, radii, spacing, useColors } from "@/theme";
import { joinDetails } from "@/utils/text";

import { CODE_LANGUAGES } from "../codeLanguages";

const TOKEN_COLORS: Record<CodeTokenKind, ColorName> = {
  plain: "onHero",
  keyword: "codeKeyword",
  name: "codeName",
  string: "codeString",
  number: "codeNumber",
  comment: "codeComment",
};

export function CodeCard({ project }: { project: Project }) {
  const colors = useColors();
  if (project.code_language === null) {
    return null;
  }
  const title = t`${{ name: project.student_name }}’s code`;
  return (
    <View
      style={[styles.card, { backgroundColor: colors.heroBottom, borderColor: colors.heroFill }]}
    >
      <Text role="heading" variant="overline" color="onHeroAccent" style={styles.title}>
        {joinDetails(title, t(CODE_LANGUAGES[project.code_language].label))}
      </Text>
      <ScrollView
        horizontal
        tabIndex={0}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
        <Text variant="code" color="onHero" selectable>
          {project.code_tokens.map(({ kind, text }, index) => (
            <NativeText key={index} style={{ color: colors[TOKEN_COLORS[kind]] }}>
              {text}
            </NativeText>
          ))}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: "hidden" },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
});
