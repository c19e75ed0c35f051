import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { OfflineBanner } from "@/components/states/OfflineBanner";
import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SignOutButton } from "@/components/ui/SignOutButton";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useAccountQuery } from "@/queries/account";
import { APP_VERSION } from "@/utils/appVersion";

import { ChildrenSection } from "./ChildrenSection";
import { LanguageRow } from "./LanguageRow";
import { OtherDevicesRow } from "./OtherDevicesRow";
import { PrivacySection } from "./PrivacySection";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">) {
  const account = useAccount();
  const { dataUpdatedAt } = useAccountQuery();
  return (
    <Screen overline={account.academy?.name} title={t`Settings`}>
      <ScrollBody>
        <OfflineBanner updatedAt={dataUpdatedAt} />
        <ListCard>
          <ListRow
            leading={<Avatar name={account.display_name || account.email} size={40} />}
            title={account.display_name || t`Add your name`}
            description={account.email}
            trailing={<Icon name="pencil-outline" color="textSecondary" />}
            onPress={() => navigation.navigate("DisplayName")}
          />
          {account.role === "parent" && (
            <ListRow
              leading={<IconTile icon="phone-outline" />}
              title={account.phone_number === null ? t`Add your phone number` : t`Phone number`}
              description={account.phone_number ?? t`So that staff can call you`}
              requiresConnection
              onPress={() => navigation.navigate("PhoneNumber")}
            />
          )}
        </ListCard>
        {account.role === "parent" && <ChildrenSection />}
        <ListCard>
          {account.role !== null && (
            <ListRow
              leading={<IconTile icon="bell-outline" />}
              title={t`Notifications`}
              description={t`Choose what reaches your phone`}
              onPress={() => navigation.navigate("NotificationSettings")}
            />
          )}
          <LanguageRow />
          <ListRow
            leading={<IconTile icon="email-outline" />}
            title={t`E-mail address`}
            description={t`Change the one you sign in with`}
            requiresConnection
            onPress={() => navigation.navigate("EmailChange")}
          />
          <ListRow
            leading={<IconTile icon="fingerprint" />}
            title={t`Passkeys`}
            description={t`Sign in without a code`}
            onPress={() => navigation.navigate("Passkeys")}
          />
          <OtherDevicesRow />
        </ListCard>
        <PrivacySection />
        <SignOutButton />
        <Text variant="caption" color="textSecondary" isCentered>
          Codetrail {APP_VERSION}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
