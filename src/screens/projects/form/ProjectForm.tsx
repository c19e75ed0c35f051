import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import { useUnsavedInputPrompt } from "@/hooks/unsavedInput";
import type { StackRoutes } from "@/navigation/types";
import { fetchProject, saveProject, usePhotoUploader } from "@/queries/projects";
import type { Project, ProjectFormOptions } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

import { DescriptionFields, type UnitChoice } from "./DescriptionFields";
import { LinkAndCodeFields } from "./LinkAndCodeFields";
import { PhotosField } from "./PhotosField";
import { buildProjectMergeRules } from "./projectMergeRules";
import {
  buildProjectDraft,
  createProjectSchema,
  getBlankFields,
  getSavedFields,
  type ProjectApiForm,
  type ProjectFields,
} from "./projectSchema";

type ProjectFormProps = StackRoutes["ProjectForm"] & { title: string; options: ProjectFormOptions };

export function ProjectForm({
  studentId,
  project,
  unitId,
  opensCamera = false,
  title,
  options,
}: ProjectFormProps) {
  const { closeScreen } = useScreenExit();
  const clientId = useClientId();
  const uploader = usePhotoUploader(studentId);
  const units = listUnitChoices(options, project);
  const initialUnit = options.units.find(({ id }) => id === (unitId ?? options.current_unit_id));
  const form = useEditForm({
    schema: createProjectSchema(options.photo_permission),
    defaultValues: project ? getSavedFields(project, options.units) : getBlankFields(initialUnit),
    record: project,
    fetchRecord: fetchProject,
    getRecordValues: (record) => getSavedFields(record, options.units),
    mergeRules: buildProjectMergeRules(units),
    onSubmit: (_values, baseProject) => saveAfterUploads(baseProject),
  });
  const { isSubmitting } = useFormState({ control: form.control });
  // Closing the form would abort the uploads for which the save is waiting.
  useUnsavedInputPrompt(isSubmitting && uploader.pendingUploads.length > 0);
  useConsentErrorReset(form, options);

  async function saveAfterUploads(baseProject: Project | undefined): Promise<void> {
    uploader.retryFailedUploads();
    await uploader.waitForUploads();
    // The input can have changed during the uploads, so it is read and validated again.
    await form.handleSubmit((fields) => saveFields(fields, baseProject))();
  }

  async function saveFields(fields: ProjectFields, baseProject: Project | undefined) {
    const draft = buildProjectDraft(project?.id ?? clientId, fields, units);
    await saveProject(studentId, draft, baseProject);
    showSnackbar(project ? t`Project saved` : t`Project published`);
    closeScreen();
  }

  return (
    <FormScreen
      overline={options.student_name}
      title={title}
      form={form}
      submitLabel={project ? t`Save changes` : t`Publish project`}
    >
      <Card>
        <PhotosField
          form={form}
          uploader={uploader}
          permission={options.photo_permission}
          opensCamera={opensCamera}
        />
      </Card>
      <Card>
        <DescriptionFields form={form} units={units} />
      </Card>
      <Card>
        <LinkAndCodeFields form={form} />
      </Card>
    </FormScreen>
  );
}

/** Clears the server's refusal once the guardians have given the consent that the input needs. */
function useConsentErrorReset(
  { control, clearErrors }: ProjectApiForm,
  options: ProjectFormOptions,
) {
  const hasNewPhotos = useWatch({ control, name: "photos" }).some((photo) => "uri" in photo);
  const hasPhotoConsent = !hasNewPhotos || options.photo_permission === "allowed";
  const hasConsent = options.is_recording_allowed && hasPhotoConsent;

  useEffect(() => {
    if (hasConsent) {
      clearErrors("root");
    }
  }, [hasConsent, clearErrors]);
}

/** A saved project keeps its unit after that unit is archived or the student leaves its course. */
function listUnitChoices({ units }: ProjectFormOptions, project?: Project): UnitChoice[] {
  const isUnitMissing = project && !units.some(({ id }) => id === project.unit.id);
  return isUnitMissing ? [project.unit, ...units] : units;
}
