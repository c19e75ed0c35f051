import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { QueryList } from "@/components/layout/QueryList";
import { EmptyState } from "@/components/states/EmptyState";
import { SkeletonBlock } from "@/components/states/Skeleton";
import { useHasLargeText } from "@/hooks/windowSize";
import { useProjectsQuery } from "@/queries/projects";
import type { ProjectSummary } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import type { NamedStudent } from "@/utils/students";

import { HiddenPhotosBanner } from "./HiddenPhotosBanner";
import { ProjectTile } from "./ProjectTile";

// About half a row, because each rendered tile requests its thumbnail.
const DRAW_DISTANCE = 100;
const SKELETON_ROW_COUNT = 3;

/** A virtualized grid, so only the thumbnails near the viewport are requested. */
export function ProjectGallery({ student }: { student: NamedStudent }) {
  const query = useProjectsQuery(student.id);
  const columnCount = useHasLargeText() ? 1 : 2;
  const hasHiddenPhotos = query.data?.some(({ kind, cover }) => kind === "photo" && !cover);
  return (
    <QueryList
      query={query}
      errorTitle={t`We couldn’t load ${{ name: student.name }}’s projects`}
      skeleton={<GallerySkeleton />}
      layout="cards"
      drawDistance={DRAW_DISTANCE}
      items={query.data && splitIntoRows(query.data, columnCount)}
      renderItem={({ projects }) => (
        <View style={styles.row}>
          {projects.map((project) => (
            <ProjectTile key={project.id} project={project} />
          ))}
          {projects.length < columnCount && <View style={styles.emptyCell} />}
        </View>
      )}
      header={hasHiddenPhotos && <HiddenPhotosBanner studentId={student.id} />}
      emptyState={
        <EmptyState
          icon="rocket-launch-outline"
          title={t`No projects yet`}
          message={t`The games, pictures and programs that ${{ name: student.name }} builds appear here.`}
        />
      }
    />
  );
}

function splitIntoRows(allProjects: ProjectSummary[], columnCount: number) {
  return Array.from({ length: Math.ceil(allProjects.length / columnCount) }, (_, rowIndex) => {
    const projects = allProjects.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return { id: projects.map(({ id }) => id).join(), projects };
  });
}

function GallerySkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock height={190} width="48%" />
      <SkeletonBlock height={190} width="48%" />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  emptyCell: { flex: 1 },
});
