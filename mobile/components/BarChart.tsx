import { useState, type ReactNode } from 'react';
import { BarChart as ChartKitBarChart } from 'react-native-chart-kit/v2';
import { FONTS, type ForegroundColor } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { formatNumber } from '@/services/format';
import { DirectionView } from './DirectionView';

/** Leaves room for the value above the tallest bar. */
const LABEL_HEADROOM = 1.25;

interface BarChartProps {
  /** Tells a screen reader what the chart shows. */
  description: string;
  bars: { label: string; value: number }[];
  color: ForegroundColor;
  height: number;
  /** Writes each value above its bar, in place of the axis. */
  showsValues?: boolean;
}

export function BarChart({
  description,
  bars,
  color,
  height,
  showsValues = false,
}: BarChartProps): ReactNode {
  const { colors } = useAppearance();
  const [width, setWidth] = useState(0);

  return (
    <DirectionView
      direction="ltr"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <ChartKitBarChart
          accessibilityLabel={description}
          data={bars}
          xKey="label"
          yKey="value"
          width={width}
          height={height}
          yDomain={
            showsValues ? [0, LABEL_HEADROOM * Math.max(1, ...bars.map((bar) => bar.value))] : undefined
          }
          barRadius={3}
          legend={false}
          showValuesOnTopOfBars={showsValues}
          showYAxisLabels={!showsValues}
          showHorizontalGridLines={!showsValues}
          formatYLabel={(value) => formatNumber(Math.round(value))}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.panel,
            axis: colors.panel,
            text: colors.text,
            mutedText: colors.secondary,
            series: [colors[color]],
            typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
          }}
        />
      )}
    </DirectionView>
  );
}
