import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/dashboard/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { NoticeReadership } from "@/services/generated/api.schemas";
import { formatNumber } from "@/utils/text";

interface ReadershipBarProps {
  readership: NoticeReadership;
  textVariant: "heading" | "captionBold";
}

export function ReadershipBar({ readership, textVariant }: ReadershipBarProps) {
  const percent = readership.read_percent;
  if (percent === null) {
    return (
      <Text variant="caption" color="textSecondary">
        Parents will see this when they join.
      </Text>
    );
  }
  return (
    <View style={styles.container}>
      <Text variant={textVariant}>
        Read by {formatNumber(readership.read_count)} of {formatNumber(readership.recipient_count)}
      </Text>
      <ProgressBar
        aria-label="Parents who have read it"
        percent={percent}
        color={percent === 100 ? "success" : "progress"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
