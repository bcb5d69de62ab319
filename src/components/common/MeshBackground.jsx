import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

const RadialLayer = ({ color, cx, cy }) => {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={cx}
          cy={cy}
          fx={cx}
          fy={cy}
          r="100"
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset="0" stopColor={color} stopOpacity="1" />
          <Stop offset="1" stopColor={color} stopOpacity="0" />
        </RadialGradient>
      </Defs>
      <Rect width="100" height="200" fill={`url(#${gradientId})`} />
    </>
  );
};

const MeshBackground = () => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 200"
        preserveAspectRatio="none"
      >
        <RadialLayer color={colors.meshStart} cx="0" cy="22" />
        <RadialLayer color={colors.meshEnd} cx="104" cy="145" />
      </Svg>
    </View>
  );
};

export default MeshBackground;
