import { t } from "@lingui/core/macro";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { usePictureSource } from "@/queries/pictures";
import type { Picture } from "@/services/generated/api.schemas";
import { spacing, useColors } from "@/theme";

import { PictureView } from "./PictureView";
import { NO_ZOOM, type Zoom } from "./zoom";

interface ViewerPageProps {
  picture: Picture;
  label: string;
  /** Absent for a page that is not the current one. */
  zoom?: SharedValue<Zoom>;
}

export function ViewerPage({ picture, label, zoom }: ViewerPageProps) {
  const colors = useColors();
  const { uri, hasFailed, reloadPicture } = usePictureSource(picture, "full");
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom?.get() ?? NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (hasFailed) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-off-outline" color="onHeroSecondary" size={40} />
        <Text color="onHero" isCentered>
          {t`We couldn’t load this picture.`}
        </Text>
        <Button label={t`Try again`} isCompact onPress={reloadPicture} />
      </View>
    );
  }
  if (uri === undefined) {
    return (
      <ActivityIndicator aria-label={t`Loading`} color={colors.onHero} style={styles.placeholder} />
    );
  }
  return (
    <Animated.View style={[styles.picture, zoomStyle]}>
      <PictureView
        picture={picture}
        label={label}
        variant="full"
        contentFit="contain"
        style={[styles.picture, { backgroundColor: colors.viewer }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
});
