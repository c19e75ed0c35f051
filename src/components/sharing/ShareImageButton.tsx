import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";
import type { RefObject } from "react";
import type { View } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { Button } from "@/components/ui/Button";
import { useArePicturesLoading } from "@/queries/pictures";
import { showSnackbar } from "@/state/snackbarStore";

interface ShareImageButtonProps {
  /** The view must set `collapsable={false}`, or Android may have no native view to capture. */
  viewRef: RefObject<View | null>;
  /** The file name, without an extension. */
  title: string;
}

/** Opens the share sheet with an image of a view. */
export function ShareImageButton({ viewRef, title }: ShareImageButtonProps) {
  const { sharing, viewCapture } = useAdapters();
  const arePicturesLoading = useArePicturesLoading();
  const shareImage = useMutation({
    mutationFn: async () =>
      sharing.shareFile(`${title}.png`, await viewCapture.capturePng(viewRef)),
    onError: () => showSnackbar(t`We couldn’t share the image. Please try again.`),
  });
  return (
    <Button
      label={t`Share`}
      icon="share-variant-outline"
      isLoading={arePicturesLoading || shareImage.isPending}
      onPress={() => shareImage.mutate()}
    />
  );
}
