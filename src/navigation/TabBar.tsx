import { t } from "@lingui/core/macro";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { selectionAsync } from "expo-haptics";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSnackbarOffset } from "@/hooks/snackbarOffset";
import { radii, spacing, useColors } from "@/theme";

const BAR_HEIGHT = 64;

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Home: { selected: "home-variant", unselected: "home-variant-outline" },
  Attendance: { selected: "calendar-check", unselected: "calendar-check-outline" },
  Results: { selected: "chart-box", unselected: "chart-box-outline" },
  Messages: { selected: "message-text", unselected: "message-text-outline" },
  Notices: { selected: "bullhorn", unselected: "bullhorn-outline" },
  Today: { selected: "clock-check", unselected: "clock-check-outline" },
  Students: { selected: "account-group", unselected: "account-group-outline" },
  Grading: { selected: "clipboard-edit", unselected: "clipboard-edit-outline" },
  Admin: { selected: "shield-account", unselected: "shield-account-outline" },
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  useSnackbarOffset("tabBar", BAR_HEIGHT);

  function selectTab(name: string) {
    void selectionAsync();
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.tabBar, paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          label={descriptors[route.key]?.options.title ?? route.name}
          isSelected={index === state.index}
          unreadCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => selectTab(route.name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: string;
  label: string;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ name, label, isSelected, unreadCount, onPress }: TabButtonProps) {
  const colors = useColors();
  const icon = TAB_ICONS[name]?.[isSelected ? "selected" : "unselected"];
  const color = isSelected ? "action" : "onHeroSecondary";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t`${label}, ${unreadCount} unread` : label}
      style={styles.tab}
      onPress={onPress}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.tabIndicator : colors.tabBar },
        ]}
      >
        {icon && <Icon name={icon} color={color} size={22} />}
        {unreadCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.badge }]}>
            <Text variant="tab" color="onHero" allowFontScaling={false}>
              {unreadCount > 9 ? "9+" : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tab" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  tab: { flexGrow: 1, alignItems: "center", gap: 2 },
  indicator: {
    width: 54,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  badge: {
    position: "absolute",
    top: -2,
    left: 32,
    minWidth: 16,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
