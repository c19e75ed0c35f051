import { showShareError } from "@/components/sharing/shareError";
import { t } from "@lingui/core/macro";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { PictureView } from "@/components/pictures/PictureView";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useSharePicture } from "@/queries/pictures";
import type { Project } from "@/services/generated/api.schemas";
import { radii } from "@/theme";

import { CODE_LANGUAGES } from "../codeLanguages";

interface ShareOption {
  label: string;
  preview: ReactNode;
  onShare: () => void;
}

/** Shares a project's only photo, link or code, or first asks which of several. */
export function ShareProjectButton({ project }: { project: Project }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useShareOptions(project);
  const [firstOption] = options;
  if (firstOption === undefined) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        aria-label={t`Share`}
        onPress={options.length === 1 ? firstOption.onShare : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet overline={project.title} title={t`Share`} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {options.map(({ label, preview, onShare }) => (
              <ListRow
                key={label}
                aria-label={label}
                title={label}
                leading={preview}
                onPress={() => {
                  setIsSheetOpen(false);
                  onShare();
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

function useShareOptions(project: Project): ShareOption[] {
  const { title, photos, link, code, code_language: language } = project;
  const { sharing } = useAdapters();
  const sharePicture = useSharePicture();
  const options: ShareOption[] = photos.map((picture, index) => ({
    label: t`Photo ${{ photoNumber: index + 1 }}`,
    preview: <PictureView picture={picture} label={t`Photo of ${title}`} style={styles.photo} />,
    onShare: () => sharePicture.mutate({ picture, title }),
  }));
  if (link !== "") {
    options.push({
      label: t`The link`,
      preview: <IconTile icon="link-variant" />,
      onShare: () => void sharing.shareText(`${title}\n${link}`).catch(showShareError),
    });
  }
  if (language !== null) {
    const fileName = `${title}.${CODE_LANGUAGES[language].extension}`;
    options.push({
      label: t`The code`,
      preview: <IconTile icon="code-braces" />,
      onShare: () =>
        void sharing.shareFile(fileName, new TextEncoder().encode(code)).catch(showShareError),
    });
  }
  return options;
}

const styles = StyleSheet.create({
  photo: { width: 40, height: 40, borderRadius: radii.icon },
});
