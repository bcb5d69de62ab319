import { Pressable, StyleSheet } from 'react-native';

import { useReducedMotion } from './MotionProvider';

/** A Pressable with the app's pressed and disabled appearance. */
const Touchable = ({ role = 'button', disabled, style, ...pressableProps }) => {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [
        style,
        disabled && styles.disabled,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.985 }] },
});

export default Touchable;
