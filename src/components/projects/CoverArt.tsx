import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { Sparkle } from "@/components/artwork/shapes";
import type { ProjectSummary } from "@/services/generated/api.schemas";
import { coverGradients, useColors } from "@/theme";
import { pickByText } from "@/utils/arrays";

const DRAWINGS = { link: PlayerDrawing, code: EditorDrawing, photo: RocketDrawing };

/** A drawing that depends on `kind`, on a gradient that depends on `title`. It fills its parent. */
export function CoverArt({ title, kind }: Pick<ProjectSummary, "title" | "kind">) {
  const colors = useColors();
  const gradientId = useId();
  const gradient = pickByText(coverGradients, title);
  const Drawing = DRAWINGS[kind];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 160 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={gradient?.start} />
          <Stop offset={1} stopColor={gradient?.end} />
        </LinearGradient>
      </Defs>
      <Rect width={160} height={100} fill={`url(#${gradientId})`} />
      <Circle cx={146} cy={8} r={44} fill={colors.heroFill} />
      <Circle cx={10} cy={98} r={36} fill={colors.heroFill} />
      <Drawing />
      <Sparkle x={132} y={24} scale={0.85} fill={colors.action} />
      <Sparkle x={27} y={70} scale={0.6} fill={colors.onHero} />
    </Svg>
  );
}

function WindowFrame() {
  const colors = useColors();
  return (
    <>
      <Rect x={35} y={16} width={90} height={68} rx={11} fill={colors.heroBorder} />
      <Rect x={38} y={19} width={84} height={62} rx={8} fill={colors.heroBottom} />
      <Circle cx={46} cy={26} r={1.8} fill={colors.codeNumber} />
      <Circle cx={52} cy={26} r={1.8} fill={colors.action} />
      <Circle cx={58} cy={26} r={1.8} fill={colors.codeString} />
    </>
  );
}

function PlayerDrawing() {
  const colors = useColors();
  return (
    <G strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
      <WindowFrame />
      <Circle cx={80} cy={49} r={14} fill={colors.action} />
      <Path d="M76.5 43.5v11l9-5.5z" fill={colors.onAction} stroke={colors.onAction} />
      <Path d="M48 72h64" stroke={colors.heroBorder} />
      <Path d="M48 72h26" stroke={colors.codeName} />
    </G>
  );
}

function EditorDrawing() {
  const colors = useColors();
  return (
    <G strokeWidth={3.6} strokeLinecap="round">
      <WindowFrame />
      <Path d="M47 37h10M55 45.5h7M55 62.5h13" stroke={colors.codeKeyword} />
      <Path d="M64 37h22M63 54h15" stroke={colors.codeName} />
      <Path d="M69 45.5h28M63 71h20" stroke={colors.onHero} />
      <Path d="M85 54h27" stroke={colors.codeString} />
      <Path d="M93 37h6M90 71h9" stroke={colors.codeNumber} />
    </G>
  );
}

function RocketDrawing() {
  const colors = useColors();
  return (
    <G transform="translate(82 48) rotate(45)">
      <Path d="M-8 21Q-9 35 0 47Q9 35 8 21Z" fill={colors.action} />
      <Path d="M-4 21Q-4 30 0 36Q4 30 4 21Z" fill={colors.onHero} />
      <Path d="M-12 0Q-25 10-22 27L-9 19H9L22 27Q25 10 12 0Z" fill={colors.heroBottom} />
      <Path d="M0-42Q23-20 11 22H-11Q-23-20 0-42Z" fill={colors.onHero} />
      <Circle cy={-12} r={8} fill={colors.heroBottom} />
      <Circle cy={-12} r={5.2} fill={colors.codeName} />
      <Rect x={-1.8} y={6} width={3.6} height={20} rx={1.8} fill={colors.heroBottom} />
    </G>
  );
}
