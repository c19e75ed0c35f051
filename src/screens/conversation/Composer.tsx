import { t } from "@lingui/core/macro";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Input } from "@/components/forms/Input";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSendMessage } from "@/queries/messageSending";
import {
  addUnsentMessage,
  type ConversationKey,
  setDraftQuote,
  setDraftText,
  useDraftValue,
} from "@/state/messageDraftStore";
import { radii, sizes, useColors } from "@/theme";
import { formatNumber } from "@/utils/text";

import { QuoteText } from "./QuoteText";

export const COMPOSER_INPUT_ID = "composer-input";
const MAX_MESSAGE_LENGTH = 2000;
const MIN_COUNTED_LENGTH = 1800;

export function Composer({ conversationKey }: { conversationKey: ConversationKey }) {
  const colors = useColors();
  const singleLineHeight = sizes.input * useWindowDimensions().fontScale;
  const text = useDraftValue(conversationKey, "text");
  const quote = useDraftValue(conversationKey, "quote");
  const sendMessage = useSendMessage(conversationKey);
  // The server counts code points. `maxLength` would silently cut off pasted text.
  const characterCount = [...text.trim()].length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function submitDraft() {
    const message = { id: randomUUID(), text: text.trim(), quote, isSending: true, refusal: null };
    void impactAsync(ImpactFeedbackStyle.Light);
    addUnsentMessage(conversationKey, message);
    sendMessage(message);
  }

  return (
    <>
      {quote && (
        <Row isSpread>
          <QuoteText quote={quote} color="textSecondary" />
          <IconButton
            icon="close"
            aria-label={t`Remove the quote`}
            variant="plain"
            onPress={() => setDraftQuote(conversationKey, null)}
          />
        </Row>
      )}
      <Row style={styles.inputRow}>
        <View style={styles.field}>
          <Input
            nativeID={COMPOSER_INPUT_ID}
            aria-label={t`Message`}
            placeholder={t`Write a message`}
            multiline
            autoFocus={quote !== null}
            isInvalid={isTooLong}
            value={text}
            style={[styles.input, text === "" && { maxHeight: singleLineHeight }]}
            onChangeText={(value) => setDraftText(conversationKey, value)}
          />
        </View>
        <Touchable
          aria-label={t`Send`}
          requiresConnection
          disabled={characterCount === 0 || isTooLong}
          style={[styles.sendButton, { backgroundColor: colors.action }]}
          onPress={submitDraft}
        >
          <Icon name="send" size={24} color="onAction" />
        </Touchable>
      </Row>
      {characterCount >= MIN_COUNTED_LENGTH && <LengthNote characterCount={characterCount} />}
    </>
  );
}

function LengthNote({ characterCount }: { characterCount: number }) {
  const count = formatNumber(characterCount);
  const limit = formatNumber(MAX_MESSAGE_LENGTH);
  if (characterCount > MAX_MESSAGE_LENGTH) {
    return (
      <Text role="alert" variant="captionBold" color="error">
        {t`Use ${limit} characters or fewer. This has ${count}.`}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textSecondary">
      {t`${count} of ${limit} characters`}
    </Text>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: "flex-end" },
  field: { flex: 1 },
  input: { minHeight: sizes.input, maxHeight: 128, paddingVertical: 15 },
  sendButton: {
    width: sizes.input,
    height: sizes.input,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
