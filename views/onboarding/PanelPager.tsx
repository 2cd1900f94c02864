// Shows the introduction's panels as pages that the user swipes.

import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  useWindowDimensions,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { View } from 'tamagui';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Panel, PANELS } from './panels';
import { useIsShortWindow } from './useIsShortWindow';

/** Android rounds a page's offset to whole pixels. */
const PAGE_OFFSET_TOLERANCE = 2;

interface PanelPagerProps {
  panelIndex: number;
  onChangePanel: (panelIndex: number) => void;
}

export function PanelPager({ panelIndex, onChangePanel }: PanelPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(panelIndex);
  // A native scroll view ignores `scrollTo` before its first layout.
  const [initialOffset] = useState({ x: panelIndex * width, y: 0 });
  useAnnouncement(PANELS[panelIndex]?.title);

  useEffect(() => {
    const animated = !isMotionReduced && panelIndex !== scrolledIndexRef.current;
    scrollViewRef.current?.scrollTo({ x: panelIndex * width, animated });
  }, [panelIndex, width, isMotionReduced]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { x: offset } = nativeEvent.contentOffset;
    const index = Math.round(offset / width);
    const isAligned = Math.abs(offset - index * width) <= PAGE_OFFSET_TOLERANCE;
    // While the pager scrolls to `panelIndex`, a page on the way would undo a press of Continue.
    const isIntermediatePage = scrolledIndexRef.current !== panelIndex && index !== panelIndex;
    if (!isAligned || isIntermediatePage) return;
    scrolledIndexRef.current = index;
    onChangePanel(index);
  }

  /** A drag interrupts the scroll to `panelIndex`, so any page may follow. */
  function handleDragStart(): void {
    scrolledIndexRef.current = panelIndex;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="onboarding-pager"
      horizontal
      pagingEnabled
      contentOffset={initialOffset}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onScrollBeginDrag={handleDragStart}
      tabIndex={0}
    >
      {PANELS.map((panel, index) => (
        <View
          key={panel.title}
          style={{ width, height: '100%' }}
          aria-hidden={index !== panelIndex}
        >
          <PanelContent panel={panel} />
        </View>
      ))}
    </ScrollView>
  );
}

/** The illustration takes the height that the text leaves. With large text the panel scrolls. */
function PanelContent({ panel: { title, message, Illustration } }: { panel: Panel }): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }} alwaysBounceVertical={false} tabIndex={0}>
      <View flexGrow={1} minHeight={140} marginHorizontal="$screen" marginBottom={12}>
        <Illustration />
      </View>
      <View
        paddingHorizontal="$screen"
        paddingBottom={isShortWindow ? 0 : 20}
        gap={isShortWindow ? 6 : 12}
      >
        <Text
          role="heading"
          variant={isShortWindow ? 'title' : 'largeTitle'}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        <Text isSecondary {...(!isShortWindow && { fontSize: 17, lineHeight: 25 })}>
          {message}
        </Text>
      </View>
    </ScrollView>
  );
}
