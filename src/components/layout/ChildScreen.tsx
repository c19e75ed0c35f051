import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { useSelectedChild } from "@/hooks/account";
import { radii, useColors } from "@/theme";

import { ChildSwitcher } from "./ChildSwitcher";
import { SettingsButton } from "./HeaderButtons";
import { Screen, type ScreenProps } from "./Screen";

/** A parent's tab: a `Screen` with the child switcher, the child's name and Settings. */
export function ChildScreen(props: Omit<ScreenProps, "leading" | "trailing">) {
  const colors = useColors();
  const child = useSelectedChild();
  const indicator = (
    <View style={[styles.indicator, { backgroundColor: colors.selected }]}>
      <Icon name="chevron-down" color="onSelected" size={16} />
    </View>
  );
  return (
    <Screen
      overline={child?.name}
      leading={
        child ? (
          <ChildSwitcher indicator={indicator}>
            <Avatar name={child.name} />
          </ChildSwitcher>
        ) : null
      }
      trailing={<SettingsButton />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { position: "absolute", right: -4, bottom: -2, padding: 1, borderRadius: radii.pill },
});
