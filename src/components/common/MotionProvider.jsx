import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, LayoutAnimation } from 'react-native';

const LAYOUT_ANIMATION_MS = 180;

const ReducedMotionContext = createContext(false);

export const useReducedMotion = () => useContext(ReducedMotionContext);

/** Returns a function that animates the next layout change, unless motion is reduced. */
export const useLayoutAnimation = () => {
  const isMotionReduced = useReducedMotion();
  return useCallback(() => {
    if (!isMotionReduced) {
      LayoutAnimation.configureNext(
        LayoutAnimation.create(LAYOUT_ANIMATION_MS, 'easeInEaseOut', 'opacity'),
      );
    }
  }, [isMotionReduced]);
};

const MotionProvider = ({ children }) => {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext.Provider value={isMotionReduced}>
      {children}
    </ReducedMotionContext.Provider>
  );
};

export default MotionProvider;
