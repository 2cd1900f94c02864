// The buttons above the gallery. They gain a background and the title once it has scrolled away.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { View } from 'tamagui';

import { BackButton, HeaderBar } from '../../../components/Header';
import { Text } from '../../../components/Text';
import { useColors } from '../../../hooks/useColors';

const FADE_DURATION_MS = 150;
/** The scrim's height, in status bar heights. */
const SCRIM_HEIGHT_FACTOR = 1.8;

interface OverviewHeaderProps {
  title: string;
  isOpaque: boolean;
  /** The trailing buttons. */
  children: ReactNode;
}

export function OverviewHeader({ title, isOpaque, children }: OverviewHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background } = useColors();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View position="absolute" top={0} left={0} right={0} zIndex={1} pointerEvents="box-none">
      <View style={StyleSheet.absoluteFill} pointerEvents="none">
        <StatusBarScrim height={insets.top * SCRIM_HEIGHT_FACTOR} color={background} />
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: background }, fadeStyle]}
        />
      </View>
      <HeaderBar marginTop={insets.top} pointerEvents={isOpaque ? 'auto' : 'box-none'}>
        <BackButton />
        <View flex={1} paddingHorizontal={4} pointerEvents="none" aria-hidden>
          {isOpaque && (
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
        </View>
        {children}
      </HeaderBar>
    </View>
  );
}

/** The status bar contrasts with the theme's background, so that color fades over the photo. */
function StatusBarScrim({ height, color }: { height: number; color: string }): ReactElement {
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.8} />
          <Stop offset="0.45" stopColor={color} stopOpacity={0.55} />
          <Stop offset="0.75" stopColor={color} stopOpacity={0.16} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
    </Svg>
  );
}
