import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/IconButton";

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" aria-label="Back" onPress={() => navigation.goBack()} />;
}

export function SettingsButton({ variant }: { variant?: "surface" | "hero" }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      aria-label="Settings"
      variant={variant}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
