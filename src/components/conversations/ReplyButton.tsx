import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { Button } from "@/components/ui/Button";
import { useAccount } from "@/hooks/account";
import { type Quote, setDraftQuote } from "@/state/messageDraftStore";

interface ReplyButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "variant" | "isCompact" | "style"
> {
  studentId: string;
  quote: Quote;
}

/** Opens the parent's conversation with `quote` in the composer. */
export function ReplyButton({ studentId, quote, ...buttonProps }: ReplyButtonProps) {
  const navigation = useNavigation();
  const conversationKey = { studentId, parentId: useAccount().id };

  function startReply() {
    setDraftQuote(conversationKey, quote);
    navigation.navigate("Conversation", conversationKey);
  }

  return <Button label={t`Reply`} icon="reply-outline" onPress={startReply} {...buttonProps} />;
}
