import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing, useColors } from "@/theme";

const MARKER_SIZE = 28;

type Marker = "completed" | "inProgress" | "next";

interface TimelineStepProps {
  /** Without a marker, the step continues the previous step's group. */
  marker?: Marker;
  label?: string;
  title: string;
  onPress?: () => void;
}

/** A row of the vertical line from the completed units to the next one. */
export function TimelineStep({ marker, label, title, onPress }: TimelineStepProps) {
  const colors = useColors();
  const lineStyle = { backgroundColor: colors.border };
  const content = (
    <>
      <View style={styles.markerColumn}>
        <View style={[styles.line, marker !== "completed" && lineStyle]} />
        {marker && <StepMarker marker={marker} />}
        <View style={[styles.line, marker !== "next" && lineStyle]} />
      </View>
      <View style={styles.text}>
        {label !== undefined && (
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        )}
        <Text variant={onPress ? "bodyBold" : "body"}>{title}</Text>
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.step}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={label ? `${label}: ${title}` : title}
      style={styles.step}
      onPress={onPress}
    >
      {content}
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Touchable>
  );
}

function StepMarker({ marker }: { marker: Marker }) {
  const colors = useColors();
  const markerStyles = {
    completed: { backgroundColor: colors.successFill },
    inProgress: { backgroundColor: colors.selected },
    next: [styles.dashedMarker, { borderColor: colors.progress }],
  };
  return (
    <View style={[styles.marker, markerStyles[marker]]}>
      {marker === "completed" && <Icon name="check-bold" color="success" size={16} />}
      {marker === "inProgress" && <Icon name="play" color="onSelected" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  markerColumn: { width: MARKER_SIZE, alignSelf: "stretch", alignItems: "center" },
  line: { flex: 1, width: 2 },
  text: { flex: 1, paddingVertical: 5 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: 2,
    borderRadius: radii.pill,
  },
  dashedMarker: { borderWidth: 2, borderStyle: "dashed" },
});
