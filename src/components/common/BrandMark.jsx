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
            d="M23 49c11 0 4-13 13-13s3-13 13-13"
            stroke={color}
            strokeWidth={4}
            strokeLinecap="round"
            fill="none"
          />
          <Circle cx={23} cy={49} r={5} fill={color} />
          <Circle cx={49} cy={23} r={7} fill={color} />
        </Svg>
      </View>
    </View>
  );
};

export default BrandMark;
