import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './MotionProvider';

const DURATION_MS = 200;

/** Moves its children from `offset` points below their position on mount. */
const SlideIn = ({ offset, style, ...viewProps }) => {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : offset),
  );

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      {...viewProps}
      style={[style, { transform: [{ translateY }] }]}
    />
  );
};

export default SlideIn;
