import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { openDialer } from "@/components/ui/dialer";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { useHasLargeText } from "@/hooks/windowSize";
import type { ContactEntry } from "@/services/generated/api.schemas";
import { useIsOffline } from "@/state/connectionStore";
import { joinDetails, joinLines } from "@/utils/text";

interface ContactRowProps {
  entry: ContactEntry;
  /** Makes Call the gold main action. */
  isUrgent?: boolean;
  onPress?: () => void;
}

export function ContactRow({ entry, isUrgent, onPress }: ContactRowProps) {
  const isOffline = useIsOffline();
  const { name, relation, phone_number: phoneNumber, call_url: callUrl } = entry;
  // An imported contact can lack the name, or both the name and the relation.
  const title = name || relation || t`Contact`;
  const details = joinDetails(name && relation, entry.has_app && t`has the app`);
  return (
    <Row>
      <View style={styles.person}>
        <ListRow
          leading={name ? <Avatar name={name} size={40} /> : <IconTile icon="account-outline" />}
          title={title}
          description={joinLines(details, phoneNumber)}
          trailing={null}
          // `requiresConnection` would dim a number that staff still need to read.
          onPress={isOffline ? undefined : onPress}
        />
      </View>
      {callUrl !== null && (
        <CallButton
          aria-label={t`Call ${{ contactName: title }}`}
          isUrgent={isUrgent}
          onPress={() => openDialer(callUrl, phoneNumber)}
        />
      )}
    </Row>
  );
}

interface CallButtonProps {
  "aria-label": string;
  isUrgent?: boolean;
  onPress: () => void;
}

function CallButton({ isUrgent, ...controlProps }: CallButtonProps) {
  const hasLargeText = useHasLargeText();
  if (isUrgent && !hasLargeText) {
    return <Button label={t`Call`} isCompact {...controlProps} />;
  }
  return <IconButton icon="phone-outline" {...controlProps} />;
}

const styles = StyleSheet.create({
  person: { flex: 1 },
});
