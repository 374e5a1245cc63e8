import { SECOND_MS } from '@staulotse/core/duration';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';

const MEASUREMENT_INTERVAL_MS = SECOND_MS;

/** False while the view is scrolled out of the window. A child gets no scroll events, so it polls. */
export function useIsInWindow(viewRef: RefObject<View | null>): boolean {
  const { height: windowHeight } = useWindowDimensions();
  const [isInWindow, setIsInWindow] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        viewRef.current?.measureInWindow((_x, y, _width, height) =>
          setIsInWindow(y < windowHeight && y + height > 0),
        );
      }, MEASUREMENT_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [viewRef, windowHeight]),
  );
  return isInWindow;
}
