import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { spacing } from '@/constants/theme';

interface ScrollIntoView {
  scrollViewRef: RefObject<ScrollView | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
  handleTargetLayout(event: LayoutChangeEvent): void;
}

/** Scrolls to the lower edge of a direct child of a `ScrollView` if it is laid out below the viewport. */
export function useScrollIntoView(): ScrollIntoView {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const [target, setTarget] = useState<LayoutRectangle>();

  useEffect(() => {
    if (!viewport || !target) return;
    const offsetY = target.y + target.height + spacing.large - viewport.height;
    if (offsetY > 0) scrollViewRef.current?.scrollTo({ y: offsetY });
  }, [viewport, target]);

  return {
    scrollViewRef,
    handleViewportLayout: (event) => setViewport(event.nativeEvent.layout),
    handleTargetLayout: (event) => setTarget(event.nativeEvent.layout),
  };
}
