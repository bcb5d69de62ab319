import { useRef, useState } from 'react';
import { Animated, Image, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';

/** A ScrollView that keeps the same point in its centre when its content is resized. */
const CenteredScrollView = ({ horizontal, viewport, content, children }) => {
  const scrollViewRef = useRef(null);
  const centerFractionRef = useRef(0.5);
  const [axis, dimension] = horizontal ? ['x', 'width'] : ['y', 'height'];
  const halfViewport = viewport[dimension] / 2;

  const storeCenter = ({ nativeEvent: { contentOffset, contentSize } }) => {
    centerFractionRef.current =
      (contentOffset[axis] + halfViewport) / contentSize[dimension];
  };

  const restoreCenter = () =>
    scrollViewRef.current.scrollTo({
      [axis]: centerFractionRef.current * content[dimension] - halfViewport,
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={horizontal}
      nestedScrollEnabled
      scrollEventThrottle={16}
      onScroll={storeCenter}
      onContentSizeChange={restoreCenter}
    >
      {children}
    </ScrollView>
  );
};

/**
 * An image that fits the view at `scale` 1 and scrolls when it is larger.
 *
 * @param {Function} props.onScaleChange Called with the scale at the end of a pinch.
 */
const ZoomableImage = ({ uri, label, scale, onScaleChange, ...imageProps }) => {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [pinchScale] = useState(() => new Animated.Value(1));
  const content = {
    width: viewport.width * scale,
    height: viewport.height * scale,
  };

  const pinchGesture = usePinchGesture({
    onUpdate: event => pinchScale.setValue(event.scale),
    onDeactivate: event => {
      pinchScale.setValue(1);
      onScaleChange(scale * event.scale);
    },
  });

  return (
    <View
      style={styles.frame}
      onLayout={event => setViewport(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={pinchGesture}>
        <Animated.View
          collapsable={false}
          style={[styles.frame, { transform: [{ scale: pinchScale }] }]}
        >
          <CenteredScrollView {...{ viewport, content }}>
            <CenteredScrollView {...{ viewport, content }} horizontal>
              <Image
                {...imageProps}
                accessible
                role="img"
                aria-label={label}
                source={{ uri }}
                resizeMode="contain"
                style={content}
              />
            </CenteredScrollView>
          </CenteredScrollView>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

export default ZoomableImage;
