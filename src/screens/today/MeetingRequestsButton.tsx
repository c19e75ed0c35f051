import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { formatCount } from "@/utils/text";

/** Rendered in Today's fixed header, so that a new request does not shift the check-in rows. */
export function MeetingRequestsButton({ requestCount = 0 }: { requestCount?: number }) {
  const navigation = useNavigation();
  if (requestCount === 0) {
    return null;
  }
  return (
    <Touchable
      aria-label={formatCount(requestCount, "meeting request")}
      style={styles.button}
      onPress={() => navigation.navigate("Meetings", { filter: "requested" })}
    >
      <Pill
        tone="info"
        icon="calendar-account-outline"
        label={formatCount(requestCount, "request")}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center" },
});
