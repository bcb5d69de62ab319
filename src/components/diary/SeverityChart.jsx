import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing, typography, useTheme } from '../../theme';
import {
  computeChartLayout,
  describeSeries,
  getChartDateStyle,
} from '../../utils/diary/severityChart';
import { Card, Text } from '../common';

const PLOT_HEIGHT = 88;
const AXIS_WIDTH = 18;

const Plot = ({ points, range }) => {
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const height = PLOT_HEIGHT * fontScale;
  const labelHeight = typography.secondary.lineHeight * fontScale;
  const layout = computeChartLayout({ points, range, width, height });

  return (
    <View style={styles.row}>
      <View style={{ width: AXIS_WIDTH * fontScale }}>
        {layout.gridLines.map(({ severity, y }) => (
          <Text
            key={severity}
            variant="secondary"
            style={[styles.axisLabel, { top: y - labelHeight / 2 }]}
          >
            {severity}
          </Text>
        ))}
      </View>
      <View
        style={styles.fill}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={height}>
          {layout.gridLines.map(({ y }) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.divider} />
          ))}
          <Path
            d={layout.barPath}
            stroke={tones.warning.foreground}
            strokeWidth={layout.barWidth}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
};

/** One symptom's severity over `range`, with its text alternative as the caption. */
const SeverityChart = ({ series, range }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const description = describeSeries({ series, range, t, formatters });
  const formatDate = date =>
    formatters.formatDate(date, getChartDateStyle(range));

  return (
    <Card
      accessible
      role="img"
      aria-label={t('diary.chart.label', { title: series.title, description })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="section" style={styles.title}>
          {series.title}
        </Text>
        <Text variant="secondary" style={styles.title}>
          {t('diary.chart.title')}
        </Text>
      </View>
      <Plot points={series.points} range={range} />
      <View style={styles.row}>
        <Text variant="secondary" style={styles.fill}>
          {formatDate(range.startDate)}
        </Text>
        <Text variant="secondary" align="right" style={styles.fill}>
          {formatDate(range.endDate)}
        </Text>
      </View>
      <Text>{description}</Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  axisLabel: { position: 'absolute' },
});

export default SeverityChart;
