import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsCompactLayout } from "@/hooks/windowSize";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/text";

import { StepMarker, type StepMarkerProps } from "./StepMarker";

interface StepButtonProps {
  marker: StepMarkerProps;
  /** What the marker means, for screen readers. */
  statusLabel: string;
  title: string;
  /** An emphasized line, such as "Mina Park is here". */
  highlight?: string;
  details: string;
  onPress: () => void;
}

export function StepButton({
  marker,
  statusLabel,
  title,
  highlight,
  details,
  onPress,
}: StepButtonProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      aria-label={`${title}: ${joinDetails(statusLabel, highlight, details)}`}
      style={styles.button}
      onPress={onPress}
    >
      <StepMarker {...marker} />
      <View style={styles.text}>
        <Text
          variant={isCompact ? "bodyBold" : "heading"}
          color={marker.state === "pending" ? "textSecondary" : "text"}
        >
          {title}
        </Text>
        {highlight !== undefined && (
          <Text variant="captionBold" color="accent">
            {highlight}
          </Text>
        )}
        {details !== "" && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1, paddingVertical: spacing.sm },
});
