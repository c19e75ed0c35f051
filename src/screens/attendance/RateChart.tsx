import { t } from "@lingui/core/macro";
import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import type { MonthlyRate } from "@/services/generated/api.schemas";
import { radii, spacing, typography, useColors } from "@/theme";
import { parseAcademyTime } from "@/utils/dates";
import { formatShortMonth } from "@/utils/months";

const PLOT_TOP = 10;
const PLOT_HEIGHT = 88;
const CHART_HEIGHT = 128;
const Y_AXIS_WIDTH = 40;
const EDGE_SPACING = 16;
const POINT_SIZE = 10;
const LAST_POINT_SIZE = 14;

interface PlotProps {
  trend: MonthlyRate[];
  plotWidth: number;
}

interface Point {
  x: number;
  y: number;
}

/** The monthly rates as a line. A month without a rate is a gap. */
export function RateChart({ trend }: { trend: MonthlyRate[] }) {
  const [width, setWidth] = useState(0);
  const plotWidth = width - Y_AXIS_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend)}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <RateArea trend={trend} plotWidth={plotWidth} />
          <RateLine trend={trend} plotWidth={plotWidth} />
          <RatePoints trend={trend} plotWidth={plotWidth} />
        </>
      )}
    </View>
  );
}

/** Drawn under the chart, because it omits its own area if any value is missing. */
function RateArea({ trend, plotWidth }: PlotProps) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg width={Y_AXIS_WIDTH + plotWidth} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.action} stopOpacity={0.45} />
          <Stop offset={1} stopColor={colors.action} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(listPoints({ trend, plotWidth }))} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function RateLine({ trend, plotWidth }: PlotProps) {
  const colors = useColors();
  const labelStyle = { ...typography.small, color: colors.textSecondary };
  const points = trend.map(({ month, rate }) => ({
    value: rate ?? undefined,
    label: formatShortMonth(month),
  }));
  return (
    <LineChart
      data={points}
      interpolateMissingValues={false}
      width={plotWidth}
      height={PLOT_HEIGHT}
      initialSpacing={EDGE_SPACING}
      endSpacing={0}
      spacing={getMonthSpacing({ trend, plotWidth })}
      disableScroll
      allowFontScaling={false}
      maxValue={100}
      noOfSections={2}
      // By default, the labels get decimals if all rates are within 1 of each other.
      showFractionalValues={false}
      hideDataPoints
      color={colors.text}
      thickness={2.5}
      rulesColor={colors.border}
      xAxisColor={colors.border}
      xAxisLabelTextStyle={labelStyle}
      yAxisExtraHeight={PLOT_TOP}
      yAxisThickness={0}
      yAxisLabelSuffix="%"
      yAxisLabelWidth={Y_AXIS_WIDTH}
      yAxisTextStyle={labelStyle}
    />
  );
}

/** Drawn over the chart, because it clips its own data points at the x-axis. */
function RatePoints({ trend, plotWidth }: PlotProps) {
  const colors = useColors();
  return listPoints({ trend, plotWidth }).map((point, index) => {
    if (point === null) {
      return null;
    }
    const isLast = index === trend.length - 1;
    const size = isLast ? LAST_POINT_SIZE : POINT_SIZE;
    const pointStyle = {
      left: point.x - size / 2,
      top: point.y - size / 2,
      width: size,
      height: size,
      borderColor: colors.text,
      backgroundColor: isLast ? colors.action : colors.surface,
    };
    return <View key={point.x} style={[styles.point, pointStyle]} />;
  });
}

/** Returns each month's position in the chart, or null if it has no rate. */
function listPoints({ trend, plotWidth }: PlotProps): (Point | null)[] {
  const monthSpacing = getMonthSpacing({ trend, plotWidth });
  return trend.map(({ rate }, index) => {
    const x = Y_AXIS_WIDTH + EDGE_SPACING + index * monthSpacing;
    return rate === null ? null : { x, y: PLOT_TOP + PLOT_HEIGHT * (1 - rate / 100) };
  });
}

/** Returns a trapezoid down to the x-axis for each pair of adjacent `points`. */
function buildAreaPath(points: (Point | null)[]): string {
  const axisY = PLOT_TOP + PLOT_HEIGHT;
  const trapezoids = points.map((start, index) => {
    const end = points[index + 1];
    return start && end ? `M${start.x} ${axisY}V${start.y}L${end.x} ${end.y}V${axisY}Z` : "";
  });
  return trapezoids.join("");
}

function getMonthSpacing({ trend, plotWidth }: PlotProps): number {
  return (plotWidth - 2 * EDGE_SPACING) / (trend.length - 1);
}

function describeTrend(trend: MonthlyRate[]): string {
  const months = trend.map(({ month, rate }) => {
    const monthName = parseAcademyTime(month).format("MMMM");
    return rate === null ? t`${monthName} no classes` : `${monthName} ${rate}%`;
  });
  return t`Attendance rate by month: ${{ monthlyRates: months.join(", ") }}`;
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginBottom: -spacing.xs, pointerEvents: "box-only" },
  point: { position: "absolute", borderWidth: 2, borderRadius: radii.pill },
});
