import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import { spacing } from '@/constants/theme';
import { useIsInWindow } from '@/lib/hooks/useIsInWindow';
import { CarouselPager } from './CarouselPager';
import { calculateRowHeight, COLUMN_COUNT, splitIntoRows, WebcamRow } from './WebcamRow';

const SWIPE_THRESHOLD = 10;
const SNAP_MOMENTUM_S = 0.2;

/** Leaves a vertical drag to the scroll view around the carousel. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** Shows two cameras per page and polls only the visible ones. */
export function WebcamCarousel({ webcamIds }: { webcamIds: readonly string[] }): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const containerRef = useRef<View>(null);
  const isInWindow = useIsInWindow(containerRef);
  const [width, setWidth] = useState(windowWidth - 2 * spacing.large);
  const [pageIndex, setPageIndex] = useState(0);
  const pages = splitIntoRows(webcamIds);
  if (pages.length === 0) return null;
  if (pageIndex >= pages.length) setPageIndex(pages.length - 1);
  const columnCount = Math.min(webcamIds.length, COLUMN_COUNT);

  function showPage(index: number): void {
    setPageIndex(index);
    carouselRef.current?.scrollTo({ index, animated: true });
  }

  return (
    <View
      ref={containerRef}
      style={pages.length === 1 && styles.singlePage}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Carousel
        // A remount restarts at `defaultIndex`, which keeps the carousel on `pageIndex`.
        key={pages.length}
        ref={carouselRef}
        data={pages}
        defaultIndex={pageIndex}
        loop={false}
        // The default mode returns to the old page when a long drag ends at rest.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_S}
        overscrollEnabled={false}
        scrollEnabled={pages.length > 1}
        style={{ width, height: calculateRowHeight(width, columnCount, fontScale) }}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setPageIndex}
        renderItem={({ item, index }) => (
          <WebcamRow
            webcamIds={item}
            columnCount={columnCount}
            pollingIntervalMs={
              isInWindow && index === pageIndex ? POLLING_INTERVALS_MS.webcamFrame : null
            }
          />
        )}
      />
      {pages.length > 1 && (
        <CarouselPager pageIndex={pageIndex} pageCount={pages.length} onChange={showPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ singlePage: { paddingBottom: spacing.small } });
