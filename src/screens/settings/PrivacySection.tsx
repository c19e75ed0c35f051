import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAccount } from "@/hooks/account";
import { useOpenPublicPage } from "@/hooks/links";

/** The privacy rows of Settings. */
export function PrivacySection() {
  const navigation = useNavigation();
  const { role } = useAccount();
  const openPublicPage = useOpenPublicPage();
  const externalIcon = <Icon name="open-in-new" color="textSecondary" />;
  const deleteTile = <IconTile icon="delete-outline" tone="error" />;
  return (
    <>
      <SectionHeading title={t`Privacy`} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="shield-lock-outline" />}
          title={t`Privacy policy`}
          trailing={externalIcon}
          onPress={() => openPublicPage("/privacy")}
        />
        <ListRow
          leading={<IconTile icon="help-circle-outline" />}
          title={t`How deletion works`}
          trailing={externalIcon}
          onPress={() => openPublicPage("/account-deletion")}
        />
        {role === "parent" ? (
          <ListRow
            leading={deleteTile}
            title={t`Request data deletion`}
            description={t`A child’s data, or your account`}
            onPress={() => navigation.navigate("DataDeletion")}
          />
        ) : (
          <ListRow
            leading={deleteTile}
            title={t`Delete account`}
            requiresConnection
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        )}
      </ListCard>
    </>
  );
}
