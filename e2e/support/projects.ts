import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import * as api from "@/services/generated/api";
import type { NewProject } from "@/services/generated/api.schemas";

import { pressControl } from "./actions";
import { ROOT_DIRECTORY } from "./environment";
import { createEnrolledFamily } from "./students";

type Family = Awaited<ReturnType<typeof createEnrolledFamily>>;

const PHOTO_PATH = `${ROOT_DIRECTORY}/assets/branding/logo.png`;

/** Like `createEnrolledFamily`, with a parent who has also agreed to photos. */
export async function createFamilyWithPhotoConsent() {
  const family = await createEnrolledFamily();
  const answer = { answer: "agree", text_version: 1 };
  await api.answerPhotoConsent(family.student.id, answer, family.parent.options);
  return family;
}

/** Creates a project with one photo. */
export async function createProject(
  { teacher, student, course }: Family,
  fields: Partial<NewProject> = {},
) {
  const upload = { id: randomUUID(), file: new Blob([await readFile(PHOTO_PATH)]) };
  await api.uploadPhoto(student.id, upload, teacher.options);
  const project = {
    id: randomUUID(),
    title: "Maze Runner",
    unit_id: course.units[0].id,
    note: "",
    link: "",
    code: "",
    code_language: "python",
    photo_ids: [upload.id],
    ...fields,
  };
  return api.createProject(student.id, project, teacher.options);
}

/** Presses the button that opens the camera or the photo library, and picks a photo. */
export async function pickPhoto(page: Page, buttonName: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles(PHOTO_PATH);
}
