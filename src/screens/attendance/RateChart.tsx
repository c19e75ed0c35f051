import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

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
          <RateLine trend={trend} plotWidth={plotWidth} />
          <RatePoints trend={trend} plotWidth={plotWidth} />
        </>
      )}
    </View>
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
      areaChart
      startFillColor={colors.action}
      endFillColor={colors.action}
      startOpacity={0.45}
      endOpacity={0}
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
  const monthSpacing = getMonthSpacing({ trend, plotWidth });
  return trend.map(({ month, rate }, index) => {
    if (rate === null) {
      return null;
    }
    const isLast = index === trend.length - 1;
    const size = isLast ? LAST_POINT_SIZE : POINT_SIZE;
    const pointStyle = {
      left: Y_AXIS_WIDTH + EDGE_SPACING + index * monthSpacing - size / 2,
      top: PLOT_TOP + PLOT_HEIGHT * (1 - rate / 100) - size / 2,
      width: size,
      height: size,
      borderColor: colors.text,
      backgroundColor: isLast ? colors.action : colors.surface,
    };
    return <View key={month} style={[styles.point, pointStyle]} />;
  });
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
