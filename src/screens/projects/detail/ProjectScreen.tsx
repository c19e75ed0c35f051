import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { HiddenPhotosBanner } from "@/components/projects/HiddenPhotosBanner";
import { ProjectCover } from "@/components/projects/ProjectCover";
import { CardSkeleton, SkeletonBlock } from "@/components/states/Skeleton";
import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useProjectQuery } from "@/queries/projects";
import type { Project } from "@/services/generated/api.schemas";
import { radii } from "@/theme";

import { CodeCard } from "./CodeCard";
import { ParentProjectActions } from "./ParentProjectActions";
import { PhotoPager } from "./PhotoPager";
import { ShareProjectButton } from "./ShareProjectButton";
import { StaffProjectActions } from "./StaffProjectActions";
import { TeacherNoteCard } from "./TeacherNoteCard";

export function ProjectScreen({ route }: StackScreenProps<"Project">) {
  const query = useProjectQuery(route.params.studentId, route.params.projectId);
  const project = query.data;
  const ProjectActions =
    useAccount().role === "parent" ? ParentProjectActions : StaffProjectActions;
  return (
    <Screen
      overline={project && t`${{ name: project.student_name }}’s project`}
      title={project?.title ?? t`Project`}
      trailing={project && <ShareProjectButton project={project} />}
    >
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load this project`}
        skeleton={<ProjectSkeleton />}
      >
        {(data) => <ProjectContent key={data.id} project={data} />}
      </QueryBody>
      {project && <ProjectActions project={project} />}
    </Screen>
  );
}

function ProjectContent({ project }: { project: Project }) {
  return (
    <>
      {project.photos.length > 0 ? (
        <PhotoPager photos={project.photos} title={project.title} />
      ) : (
        <ProjectCover project={{ ...project, cover: null }} style={styles.cover} />
      )}
      {project.kind === "photo" && <HiddenPhotosBanner studentId={project.student_id} />}
      <TeacherNoteCard project={project} />
      <CodeCard project={project} />
    </>
  );
}

function ProjectSkeleton() {
  return (
    <>
      <SkeletonBlock height={210} />
      <CardSkeleton height={130} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: radii.card },
});
