import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { QueryFallback } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { OfflineBanner } from "@/components/states/OfflineBanner";
import { SkeletonBlock } from "@/components/states/Skeleton";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { CallAcademyButton } from "@/components/ui/CallAcademyButton";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useConversationQuery } from "@/queries/conversations";
import type { ConversationPage } from "@/services/generated/api.schemas";
import type { ConversationKey } from "@/state/messageDraftStore";

import { ConversationFooter } from "./ConversationFooter";
import { MessageList } from "./MessageList";

export function ConversationScreen({ route }: StackScreenProps<"Conversation">) {
  const { studentId, parentId } = route.params;
  // A tapped push changes the params of this screen. Without the key, a queued write would then
  // target the new conversation.
  return <ConversationView key={`${studentId}:${parentId}`} conversationKey={route.params} />;
}

function ConversationView({ conversationKey }: { conversationKey: ConversationKey }) {
  const navigation = useNavigation();
  const isParent = useAccount().role === "parent";
  const query = useConversationQuery(conversationKey);
  const conversation = query.data;

  const studentButton = (
    <IconButton
      icon="account-outline"
      aria-label={t`Open the student’s page`}
      onPress={() => navigation.navigate("Student", { studentId: conversationKey.studentId })}
    />
  );
  const toolbar = conversation && (
    <>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} isCentered>
        {isParent ? describeReadersToParent(conversation) : describeReadersToStaff(conversation)}
      </Text>
      <TimezoneNote />
      <OfflineBanner updatedAt={query.updatedAt} hasRefetchFailed={query.error !== null} />
    </>
  );

  return (
    <Screen
      overline={conversation ? describeSubject(conversation) : t`Messages`}
      title={isParent ? t`Ask the academy` : conversation?.parent_name || t`Conversation`}
      trailing={isParent ? <CallAcademyButton isIconOnly /> : studentButton}
      toolbar={toolbar}
      footer={
        conversation && (
          <ConversationFooter conversationKey={conversationKey} conversation={conversation} />
        )
      }
    >
      {conversation ? (
        <MessageList conversationKey={conversationKey} conversation={conversation} query={query} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t`We couldn’t load this conversation`}
          skeleton={<ConversationSkeleton />}
        />
      )}
    </Screen>
  );
}

function ConversationSkeleton() {
  return (
    <>
      <View style={styles.outgoing}>
        <SkeletonBlock height={88} width="80%" />
      </View>
      <SkeletonBlock height={66} width="80%" />
      <View style={styles.outgoing}>
        <SkeletonBlock height={44} width="60%" />
      </View>
    </>
  );
}

function describeSubject(conversation: ConversationPage): string {
  const studentName = conversation.student_name;
  return t`About ${studentName}`;
}

function describeReadersToParent(conversation: ConversationPage): string {
  const studentName = conversation.student_name;
  return conversation.has_teacher
    ? t`${studentName}’s teachers and the front desk read this.`
    : t`The front desk reads this. So will ${studentName}’s future teachers.`;
}

function describeReadersToStaff(conversation: ConversationPage): string {
  const studentName = conversation.student_name;
  const parentName = conversation.parent_name;
  return conversation.is_parent_reader
    ? t`${parentName}, the admins and ${studentName}’s teachers read this.`
    : t`The admins and ${studentName}’s teachers read this.`;
}

const styles = StyleSheet.create({
  outgoing: { alignItems: "flex-end" },
});
