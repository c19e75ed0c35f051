import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/IconButton";
import { useScreenExit } from "@/hooks/screenExit";

export function BackButton() {
  const { closeScreen } = useScreenExit();
  return <IconButton icon="chevron-left" aria-label={t`Back`} onPress={closeScreen} />;
}

export function SettingsButton({ variant }: { variant?: "surface" | "hero" }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      aria-label={t`Settings`}
      variant={variant}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
