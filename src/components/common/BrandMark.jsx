import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import GradientFill from './GradientFill';

const BrandMark = ({ size = 72 }) => {
  const color = useTheme().colors.onGradient;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <GradientFill borderRadius={size * 0.3} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 72 72">
          <Path
            d="M23 49C37 51 25 37 36 36S35 21 49 23"
            stroke={color}
            strokeWidth={3.6}
            strokeLinecap="round"
            fill="none"
          />
          <Circle cx={23} cy={49} r={4.7} fill={color} />
          <Circle cx={49} cy={23} r={6.8} fill={color} />
        </Svg>
      </View>
    </View>
  );
};

export default BrandMark;
