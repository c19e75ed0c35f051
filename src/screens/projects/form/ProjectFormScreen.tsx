import { t } from "@lingui/core/macro";
import { useState } from "react";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { FormSkeleton } from "@/components/states/Skeleton";
import type { StackScreenProps } from "@/navigation/types";
import { useProjectFormOptionsQuery } from "@/queries/projects";
import type { ProjectFormOptions } from "@/services/generated/api.schemas";

import { ProjectForm } from "./ProjectForm";

export function ProjectFormScreen({ route: { params } }: StackScreenProps<"ProjectForm">) {
  const query = useProjectFormOptionsQuery(params.studentId);
  const options = query.lastData;
  const title = params.project ? t`Edit project` : t`New project`;
  const blockReason = options && findBlockReason(options, params.project === undefined);
  // A reason that arises later must not unmount the form with its input.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (blockReason === null && !isFormOpen) {
    setIsFormOpen(true);
  }

  if (options && isFormOpen) {
    return <ProjectForm {...params} title={title} options={options} />;
  }
  return (
    <Screen overline={options?.student_name} title={title}>
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load this student’s units`}
        skeleton={<FormSkeleton />}
      >
        {() =>
          blockReason && (
            <EmptyState icon="lock-outline" title={t`Not available yet`} message={blockReason} />
          )
        }
      </QueryBody>
    </Screen>
  );
}

function findBlockReason(options: ProjectFormOptions, isNewProject: boolean): string | null {
  const studentName = options.student_name;
  if (!options.is_recording_allowed) {
    return t`A guardian must consent before you can record ${studentName}’s work.`;
  }
  if (isNewProject && options.is_archived) {
    return t`${studentName} is archived. An admin must restore them first.`;
  }
  if (isNewProject && options.units.length === 0) {
    return t`A project belongs to a unit, and ${studentName} has no course with units.`;
  }
  return null;
}
