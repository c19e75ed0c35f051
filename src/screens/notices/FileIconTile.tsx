import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";

const FILE_ICONS: { pattern: RegExp; icon: IconName }[] = [
  { pattern: /\.pdf$/i, icon: "file-pdf-box" },
  { pattern: /\.(gif|heic|jpe?g|png|webp)$/i, icon: "image-outline" },
  { pattern: /\.(c|cpp|css|h|html|js|py)$/i, icon: "code-braces" },
];

export function FileIconTile({ fileName }: { fileName: string }) {
  const match = FILE_ICONS.find(({ pattern }) => pattern.test(fileName));
  return <IconTile icon={match?.icon ?? "file-document-outline"} />;
}
