import { StyleSheet, View } from "react-native";

import { avatarColors } from "@/theme";

const PIECE_COUNT = 22;
const BAND_HEIGHT = 68;
// Multiples of the golden ratio spread evenly, and look random.
const GOLDEN_RATIO = 1.618034;

export function Confetti({ top }: { top: number }) {
  return (
    <View aria-hidden style={[styles.band, { top }]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.piece,
            {
              left: `${(100 * (index + 0.3)) / PIECE_COUNT}%`,
              top: ((index * index * GOLDEN_RATIO) % 1) * BAND_HEIGHT,
              backgroundColor: avatarColors[index % avatarColors.length],
              transform: [{ rotate: `${index * 67}deg` }],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", left: 0, right: 0, height: BAND_HEIGHT },
  piece: { position: "absolute", width: 7, height: 12, borderRadius: 2, opacity: 0.8 },
});
