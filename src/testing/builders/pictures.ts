import type { PickedPhoto } from "@/adapters/photoPicker";
import type { Picture } from "@/services/generated/api.schemas";

export function buildPicture({ id = "maze", ...overrides }: Partial<Picture> = {}): Picture {
  const paths = { path: `/photos/${id}`, thumbnail_path: `/photos/${id}/thumbnail` };
  return { id, width: 1600, height: 1200, ...paths, ...overrides };
}

export function buildPickedPhoto(overrides: Partial<PickedPhoto> = {}): PickedPhoto {
  return { uri: "file:///cache/robot.jpg", formValue: new Blob(["jpeg"]), ...overrides };
}

export function buildPictureResponse(content = "jpeg"): Response {
  return new Response(content, { headers: { "Content-Type": "image/jpeg" } });
}
