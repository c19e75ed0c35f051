import { t } from "@lingui/core/macro";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { XpTotal } from "@/services/generated/api.schemas";
import { useColors } from "@/theme";
import { countDaysBetween, formatShortDate } from "@/utils/dates";
import { getMonthRange } from "@/utils/months";
import { formatNumber } from "@/utils/text";

const WIDTH = 320;
const HEIGHT = 96;
// Leaves room for the last point's halo.
const INSET = 11;
const ORIGIN = { x: 2, y: HEIGHT - 4 };

interface Point {
  x: number;
  y: number;
}

/** The month's XP as a rising line, with a point for each day of study. */
export function XpChart({ month, totals }: { month: string; totals: XpTotal[] }) {
  const colors = useColors();
  const gradientId = useId();
  const lastTotal = totals.at(-1);
  if (lastTotal === undefined) {
    return null;
  }
  const { firstDate, lastDate } = getMonthRange(month);
  const dayWidth = (WIDTH - INSET - ORIGIN.x) / (countDaysBetween(firstDate, lastDate) + 1);
  const getPoint = ({ date, xp }: XpTotal): Point => ({
    x: ORIGIN.x + (countDaysBetween(firstDate, date) + 1) * dayWidth,
    y: ORIGIN.y - (xp / lastTotal.xp) * (ORIGIN.y - INSET),
  });
  const points = totals.map(getPoint);
  const lastPoint = getPoint(lastTotal);
  const linePath = buildCurve(points);
  return (
    <View accessible role="img" aria-label={describeTotals(totals)}>
      <Text variant="captionBold" color="onHeroAccent">
        {t`${{ xp: formatNumber(lastTotal.xp) }} XP earned`}
      </Text>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.action} stopOpacity={0.35} />
              <Stop offset={1} stopColor={colors.action} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`M0 ${ORIGIN.y}H${WIDTH}`} stroke={colors.heroBorder} strokeDasharray={[3, 4]} />
          <Path d={`${linePath}V${ORIGIN.y}Z`} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.action}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={INSET} fill={colors.tabIndicator} />
          {points.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={4}
              fill={colors.heroBottom}
              stroke={colors.action}
              strokeWidth={2.5}
            />
          ))}
        </Svg>
      </View>
      <Row isSpread>
        {[firstDate, lastDate].map((date) => (
          <Text key={date} variant="small" color="onHeroSecondary">
            {formatShortDate(date)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

/** Each segment is horizontal at both ends, so the curve never overshoots a point. */
function buildCurve(points: Point[]): string {
  const segments = points.map((point, index) => {
    const previous = points[index - 1] ?? ORIGIN;
    const middleX = (previous.x + point.x) / 2;
    return `C${middleX} ${previous.y} ${middleX} ${point.y} ${point.x} ${point.y}`;
  });
  return `M${ORIGIN.x} ${ORIGIN.y}${segments.join("")}`;
}

function describeTotals(totals: XpTotal[]): string {
  const values = totals.map(({ date, xp }) => `${formatShortDate(date)}: ${formatNumber(xp)}`);
  return t`Total XP through the month. ${{ values: values.join(", ") }}`;
}

const styles = StyleSheet.create({
  plot: { aspectRatio: WIDTH / HEIGHT },
});
