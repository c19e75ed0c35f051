import { t } from "@lingui/core/macro";

import type { PickedPhoto } from "@/adapters/photoPicker";
import { performWrite, useActionMutation } from "@/hooks/mutations";
import { createFeedOptions, useFeedQuery, useScreenQuery } from "@/hooks/screenQuery";
import { type Uploader, useUploader } from "@/hooks/uploader";
import * as api from "@/services/generated/api";
import type { NewProject, Project } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function useProjectsQuery(studentId: string) {
  return useFeedQuery(
    createFeedOptions(["projects", studentId], (page) => api.listProjects(studentId, page)),
  );
}

export function useProjectQuery(studentId: string, projectId: string) {
  return useScreenQuery({
    queryKey: ["project", studentId, projectId],
    queryFn: () => api.getProject(projectId),
  });
}

export function useProjectFormOptionsQuery(studentId: string) {
  return useScreenQuery({
    queryKey: ["project-form-options", studentId],
    queryFn: () => api.getProjectFormOptions(studentId),
  });
}

export function fetchProject({ id }: Project): Promise<Project> {
  return api.getProject(id);
}

/** Creates the project if `baseProject` is undefined. */
export function saveProject(
  studentId: string,
  draft: NewProject,
  baseProject: Project | undefined,
): Promise<Project> {
  if (baseProject === undefined) {
    return performWrite(api.createProject(studentId, draft));
  }
  const { id, ...input } = draft;
  return performWrite(api.updateProject(id, { ...input, base_version: baseProject.version }));
}

/** Calls `onDeleted` before the refetch, which would no longer find the project. */
export function useDeleteProject(projectId: string, onDeleted: () => void) {
  return useActionMutation(
    () => api.deleteProject(projectId).then(onDeleted),
    () => showSnackbar(t`Project deleted`),
  );
}

export function usePhotoUploader(studentId: string): Uploader<PickedPhoto> {
  return useUploader({
    uploadFile: (id, photo, options) =>
      api.uploadPhoto(studentId, { id, file: photo.formValue }, options),
    deleteUpload: api.deleteUnattachedPhoto,
  });
}
