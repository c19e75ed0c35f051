import { msg } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import type { Category } from "@/components/notices/noticeTypes";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useMarkAlertRead } from "@/queries/inbox";
import type {
  InboxAlert,
  InboxCompletionMessage,
  InboxItem,
  InboxTimetableMessage,
} from "@/services/generated/api.schemas";
import { selectChild } from "@/state/sessionStore";
import { spacing } from "@/theme";
import { getMonth } from "@/utils/months";

import { FeedCard } from "./FeedCard";
import { NoticeCard } from "./NoticeCard";

// A correction has the type of the alert that it corrects, so all alerts share one category.
const ALERT_CATEGORY: Category = {
  label: msg`Alert`,
  icon: "clock-alert-outline",
  tone: "warning",
};
const TIMETABLE_CATEGORY: Category = {
  label: msg`Timetable`,
  icon: "calendar-sync-outline",
  tone: "info",
};
const COMPLETION_CATEGORY: Category = {
  label: msg`Certificate`,
  icon: "trophy-outline",
  tone: "accent",
};

export function InboxCard({ item }: { item: InboxItem }) {
  const navigation = useNavigation();
  if (item.notice) {
    return (
      <Touchable onPress={() => navigation.navigate("Notice", { noticeId: item.id })}>
        <NoticeCard notice={item.notice} isUnread={!item.is_read} />
      </Touchable>
    );
  }
  if (item.timetable_message) {
    return (
      <MessageCard
        item={item}
        message={item.timetable_message}
        category={TIMETABLE_CATEGORY}
        onOpen={() => navigation.navigate("ComingUp")}
      />
    );
  }
  if (item.completion_message) {
    const { student_id: studentId, course_id: courseId } = item.completion_message;
    return (
      <MessageCard
        item={item}
        message={item.completion_message}
        category={COMPLETION_CATEGORY}
        onOpen={() => navigation.navigate("Certificate", { studentId, courseId })}
      />
    );
  }
  if (item.alert) {
    const { student_id: studentId, target } = item.alert;
    const openAttendance = () => {
      selectChild(studentId);
      navigation.navigate("Tabs", { screen: "Attendance", params: { month: getMonth(target) } });
    };
    return (
      <MessageCard
        item={item}
        message={item.alert}
        category={ALERT_CATEGORY}
        onOpen={openAttendance}
      />
    );
  }
  return null;
}

interface MessageCardProps {
  item: InboxItem;
  message: InboxAlert | InboxTimetableMessage | InboxCompletionMessage;
  category: Category;
  onOpen: () => void;
}

/** Shows the whole text of `message`, because no other screen does. */
function MessageCard({ item, message, category, onOpen }: MessageCardProps) {
  const markRead = useMarkAlertRead();

  function openMessage() {
    if (!item.is_read) {
      markRead.mutate(item.id);
    }
    onOpen();
  }

  return (
    <Touchable onPress={openMessage}>
      <FeedCard
        category={category}
        title={message.title}
        timestamp={message.created_at}
        isUnread={!item.is_read}
      >
        {message.body.split(/\n+/).map((line, index) => (
          <Text key={index} variant="caption" color="textSecondary" style={styles.line}>
            {line}
          </Text>
        ))}
      </FeedCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.xs },
});
