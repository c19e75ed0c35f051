import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Button } from "@/components/ui/Button";
import { useOpenLink } from "@/hooks/links";
import type { Project } from "@/services/generated/api.schemas";

export function ParentProjectActions({ project }: { project: Project }) {
  const openLink = useOpenLink();
  if (project.link === "") {
    return null;
  }
  return (
    <ScreenFooter>
      <Button label="Open the project" icon="open-in-new" onPress={() => openLink(project.link)} />
    </ScreenFooter>
  );
}
