import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../common';

// The delay lets a swipe that starts on the handle scroll the screen instead.
const LONG_PRESS_MS = 150;

/** @param {Function} props.onDrop Called with the vertical distance dragged, in points. */
const DraggableRow = ({ handleTestId, onLayout, onDrop, children }) => {
  const { colors } = useTheme();
  const [translateY] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);

  const panGesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: () => setIsDragging(true),
    onUpdate: event => translateY.setValue(event.translationY),
    onDeactivate: event => {
      translateY.setValue(0);
      setIsDragging(false);
      if (!event.canceled) {
        onDrop(event.translationY);
      }
    },
  });

  const colorStyle = {
    backgroundColor: isDragging ? colors.primaryContainer : colors.surface,
    borderColor: isDragging ? colors.primary : colors.divider,
  };
  return (
    <Animated.View
      onLayout={onLayout}
      style={[
        styles.row,
        colorStyle,
        isDragging && styles.dragging,
        { transform: [{ translateY }] },
      ]}
    >
      <GestureDetector gesture={panGesture}>
        <View style={styles.handle} testID={handleTestId} collapsable={false}>
          <Icon name="reorder-three-outline" size={26} color="textSecondary" />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  dragging: { zIndex: 1 },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default DraggableRow;
