import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/ui/Banner";
import { useAccount } from "@/hooks/account";
import { useEnablePush, usePushStatus } from "@/queries/notifications";

/** Renders only while push permission is denied. */
export function PushDisabledBanner({ action }: { action: "openNotices" | "enablePush" }) {
  const navigation = useNavigation();
  const isParent = useAccount().role === "parent";
  const status = usePushStatus();
  const enablePush = useEnablePush();
  if (status !== "disabled") {
    return null;
  }
  const actions = {
    openNotices: {
      label: t`Open Notices`,
      onPress: () => navigation.navigate("Tabs", { screen: "Notices" }),
    },
    enablePush: { label: t`Turn on`, onPress: () => enablePush.mutate() },
  };
  const message = isParent
    ? t`Notifications are off. Alerts still appear in the Notices tab.`
    : t`Notifications are off. Parents’ requests still appear on Today.`;
  return <Banner tone="info" icon="bell-off-outline" message={message} action={actions[action]} />;
}
