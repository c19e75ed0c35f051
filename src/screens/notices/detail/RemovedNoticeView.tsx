import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useAcademy } from "@/hooks/account";

export function RemovedNoticeView() {
  const academy = useAcademy();
  const navigation = useNavigation();
  return (
    <Screen overline={academy.name} title={t`Notice`}>
      <ScrollBody>
        <EmptyState
          icon="text-box-remove-outline"
          title={t`This notice was removed`}
          message={t`The academy has deleted it or changed who it is for.`}
          action={
            <Button
              label={t`See all notices`}
              onPress={() => navigation.navigate("Tabs", { screen: "Notices" }, { pop: true })}
            />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
