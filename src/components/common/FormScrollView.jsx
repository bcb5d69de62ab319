import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Reserves space under the input for its hint or error.
const INPUT_CLEARANCE = 40;

const measureBottom = view =>
  new Promise(resolve =>
    view.measureInWindow((x, y, width, height) => resolve(y + height)),
  );

/** A ScrollView that scrolls the focused input into view once the keyboard has opened. */
const FormScrollView = scrollViewProps => {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', async () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const overlap =
        (await measureBottom(input)) +
        INPUT_CLEARANCE -
        (await measureBottom(viewport));
      if (overlap > 0) {
        scrollViewRef.current?.scrollTo({
          y: scrollOffsetRef.current + overlap,
        });
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
      scrollEventThrottle={32}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    />
  );
};

export default FormScrollView;
