import { formatNumber } from "@/utils/text";
import { useIsCompactLayout } from "@/hooks/windowSize";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import type { Today } from "@/services/generated/api.schemas";

/** For Today's fixed header, where a new request moves no check-in row. */
export function ParentRequestsButton({ today }: { today: Today | undefined }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const openRequests = () => navigation.navigate("ParentRequests");
  const waitingCount = today
    ? today.absence_report_count + today.meeting_request_count + today.unanswered_conversation_count
    : 0;
  if (waitingCount === 0) {
    return (
      <IconButton
        icon="inbox-outline"
        aria-label={t`From parents`}
        variant="hero"
        onPress={openRequests}
      />
    );
  }
  return (
    <Touchable
      aria-label={t`From parents, ${waitingCount} waiting`}
      style={styles.button}
      onPress={openRequests}
    >
      <Pill
        tone="info"
        icon="inbox-outline"
        label={isCompact ? formatNumber(waitingCount) : t`${waitingCount} waiting`}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center" },
});
