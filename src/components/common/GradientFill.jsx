import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

/** Fills its parent with the role's gradient, clipped to `borderRadius`. */
const GradientFill = ({ borderRadius, isHorizontal }) => {
  const [startColor, endColor] = useTheme().gradient;
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[styles.fill, { borderRadius, backgroundColor: startColor }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2="1"
            y2={isHorizontal ? 0 : 1}
          >
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default GradientFill;
