import type { PickedFile } from "@/adapters/filePicker";

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return { name: "loops.pdf", size: 430_080, formValue: new Blob(["%PDF-"]), ...overrides };
}
