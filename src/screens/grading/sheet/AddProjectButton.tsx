import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/IconButton";
import { radii, useColors } from "@/theme";

import type { RowProps } from "./rowProps";

export function AddProjectButton({ row: { student, results } }: Pick<RowProps, "row">) {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <IconButton
      icon="camera-plus-outline"
      aria-label={t`Add a project for ${{ name: student.name }}`}
      requiresConnection
      style={{ borderRadius: radii.control, borderColor: colors.controlBorder }}
      onPress={() =>
        navigation.navigate("ProjectForm", {
          studentId: student.id,
          unitId: results.units[0]?.unit_id,
          opensCamera: true,
        })
      }
    />
  );
}
