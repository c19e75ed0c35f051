import { t } from "@lingui/core/macro";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PictureView } from "@/components/pictures/PictureView";
import type { ProjectSummary } from "@/services/generated/api.schemas";

import { CoverArt } from "./CoverArt";

interface ProjectCoverProps {
  project: ProjectSummary;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** The thumbnail of a project's first photo, or a drawing if the reader can see no photo. */
export function ProjectCover({ project, style }: ProjectCoverProps) {
  return (
    <View style={[styles.cover, style]}>
      {project.cover ? (
        <PictureView
          picture={project.cover}
          label={t`Photo of ${{ title: project.title }}`}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CoverArt title={project.title} kind={project.kind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: "hidden" },
});
