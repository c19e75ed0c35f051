import { t } from "@lingui/core/macro";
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
        {t`Parents will see this when they join.`}
      </Text>
    );
  }
  const readCount = formatNumber(readership.read_count);
  const recipientCount = formatNumber(readership.recipient_count);
  return (
    <View style={styles.container}>
      <Text variant={textVariant}>{t`Read by ${readCount} of ${recipientCount}`}</Text>
      <ProgressBar
        aria-label={t`Parents who have read it`}
        percent={percent}
        color={percent === 100 ? "success" : "progress"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
