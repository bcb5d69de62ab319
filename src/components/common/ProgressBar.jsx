import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';

const MAX_SPACED_SEGMENT_COUNT = 16;

/** Decorative: the text beside it states `filledCount` of `count`. */
export const SegmentBar = ({ count, filledCount, tone = 'primary', style }) => {
  const { tones } = useTheme();
  const gap = count > MAX_SPACED_SEGMENT_COUNT ? 1 : 4;
  return (
    <View aria-hidden style={[styles.segments, { gap }, style]}>
      {Array.from({ length: count }, (_, index) => {
        const backgroundColor =
          index < filledCount
            ? tones[tone].foreground
            : tones.neutral.background;
        return (
          <View
            key={index}
            style={[styles.bar, styles.segment, { backgroundColor }]}
          />
        );
      })}
    </View>
  );
};

/** `progress` is a fraction from 0 to 1. */
const ProgressBar = ({ progress, label }) => {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tones.neutral.background }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
  segments: { flexDirection: 'row' },
  segment: { flex: 1 },
});

export default ProgressBar;
