import { useHasLargeText } from "@/hooks/windowSize";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Input } from "@/components/forms/Input";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { setOwnValues } from "@/drafts/draft";
import { saveDraft } from "@/drafts/store";
import { radii, sizes, spacing, typography, useColors } from "@/theme";

import { AttitudePicker } from "../fields/AttitudePicker";
import { AddProjectButton } from "./AddProjectButton";
import type { RowProps } from "./rowProps";

/** The student's comment and attitude. An empty comment shows, and sends, the shared one. */
export function RowFeedback({ sheetDraft, row }: RowProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [commentHeight, setCommentHeight] = useState(0);
  const { student, values, results } = row;
  const { name } = student;
  const { attitude } = results;

  function setComment(text: string) {
    saveDraft(sheetDraft, setOwnValues(sheetDraft, row, { comment: text === "" ? null : text }));
  }

  function setAttitude(newAttitude: string) {
    saveDraft(sheetDraft, setOwnValues(sheetDraft, row, { attitude: newAttitude }));
    setIsPickerOpen(false);
  }

  return (
    <>
      <Row wraps={hasLargeText} style={styles.fields}>
        <View style={hasLargeText ? styles.fullWidth : styles.comment}>
          {/* An input does not grow with its placeholder, so a hidden copy gives the height. */}
          <View
            aria-hidden
            style={styles.hiddenCopy}
            onLayout={(event) => setCommentHeight(event.nativeEvent.layout.height)}
          >
            <Text variant="caption">{results.comment}</Text>
          </View>
          <Input
            aria-label={t`Comment for ${name}`}
            placeholder={results.comment || t`Add a comment`}
            multiline
            style={[styles.input, { minHeight: Math.max(sizes.touchTarget, commentHeight) }]}
            value={values.comment ?? ""}
            onChangeText={setComment}
          />
        </View>
        <Touchable
          aria-label={attitude ? t`Attitude of ${name}: ${attitude}` : t`Attitude of ${name}: none`}
          aria-expanded={isPickerOpen}
          style={[styles.attitude, { borderColor: colors.controlBorder }]}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          <Icon name={attitude ? "star" : "star-outline"} color="progress" size={18} />
          <Text variant="captionBold">{attitude || "–"}</Text>
        </Touchable>
        <AddProjectButton row={row} />
      </Row>
      {isPickerOpen && (
        <AttitudePicker label={t`Attitude of ${name}`} value={attitude} onChange={setAttitude} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "stretch" },
  comment: { flex: 1 },
  fullWidth: { width: "100%" },
  hiddenCopy: {
    position: "absolute",
    width: "100%",
    opacity: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  input: { fontSize: typography.caption.fontSize },
  attitude: {
    minWidth: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
