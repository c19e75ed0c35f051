import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useIsAdmin } from "@/hooks/account";

export function NoClassesState() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const openAdminTab = () => navigation.navigate("Tabs", { screen: "Admin" }, { pop: true });
  return (
    <EmptyState
      icon="clipboard-edit-outline"
      title={t`No classes yet`}
      message={t`Once the academy has a class, you can record its results and feedback here.`}
      action={isAdmin && <Button label={t`Set up a class`} onPress={openAdminTab} />}
    />
  );
}
