import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";

const RATINGS = [1, 2, 3, 4, 5];

/** A read-only rating from 1 to 5. `label` names what is rated, for screen readers. */
export function Stars({ label, rating }: { label: string; rating: number }) {
  return (
    <View accessible role="img" aria-label={t`${label}: ${rating} of 5`} style={styles.stars}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name={value <= rating ? "star" : "star-outline"}
          color="progress"
          size={17}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
});
