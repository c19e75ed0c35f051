import { ActivityIndicator } from "react-native";

import { useColors } from "@/theme";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";

interface DownloadRowProps {
  icon: IconName;
  title: string;
  description: string;
  isLoading: boolean;
  onPress: () => void;
}

export function DownloadRow({ icon, isLoading, ...rowProps }: DownloadRowProps) {
  const colors = useColors();
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      trailing={isLoading && <ActivityIndicator color={colors.accent} aria-hidden />}
      requiresConnection
      disabled={isLoading}
      {...rowProps}
    />
  );
}
