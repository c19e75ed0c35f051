import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { SettingsButton } from "@/components/layout/HeaderButtons";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { useAcademy } from "@/hooks/account";
import type { TabScreenProps } from "@/navigation/types";
import { useNoticesQuery } from "@/queries/notices";
import { spacing } from "@/theme";

import { NoticeCard } from "./NoticeCard";
import { ReadershipBar } from "./ReadershipBar";

export function StaffNoticesScreen({ navigation }: TabScreenProps<"Notices">) {
  const academy = useAcademy();
  const query = useNoticesQuery();
  return (
    <Screen
      overline={academy.name}
      title={t`Notices`}
      leading={null}
      trailing={<SettingsButton />}
      footer={
        <Button
          label={t`Post a notice`}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate("NoticeForm")}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        layout="cards"
        newItemLabel={t`New notice`}
        errorTitle={t`We couldn’t load the notices`}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={t`No notices yet`}
            message={t`Post closures, make-up classes and materials, and see who has read them.`}
          />
        }
        renderItem={(readership) => (
          <Touchable onPress={() => navigation.navigate("Notice", { noticeId: readership.id })}>
            <NoticeCard notice={readership.notice}>
              <View style={styles.readership}>
                <ReadershipBar readership={readership} textVariant="captionBold" />
              </View>
            </NoticeCard>
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  readership: { marginTop: spacing.sm },
});
