// A modal bottom sheet whose visibility is a prop.

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View as NativeView, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { SCREEN_MARGIN } from '../constants/layout';
import { useColors } from '../hooks/useColors';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useSheetRegistration } from '../hooks/useOpenSheets';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Input';
import { Text } from './Text';

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetVisibility {
  title: string;
  /**
   * Gives the sheet a fixed height for children that scroll themselves, such as a
   * `BottomSheetFlatList`. By default the sheet fits its children and scrolls them.
   */
  isFullHeight?: boolean;
  /** Rendered in a portal while the sheet is open, outside the contexts of the screen. */
  children: ReactNode;
}

const TOP_GAP = 24;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 250 };

export function Sheet({
  isOpen,
  onClose,
  title,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const windowHeight = useWindowDimensions().height;
  const contentStyle = useSheetContentStyle();
  useHardwareBack(isOpen, onClose);
  useSheetRegistration(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  // Is also called after `dismiss()`, when another sheet of the same screen may already be open.
  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const header = (
    <XStack paddingBottom={8} gap={8} alignItems="center">
      <Text
        role="heading"
        variant="heading"
        fontSize={20}
        lineHeight={26}
        flex={1}
        numberOfLines={2}
      >
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </XStack>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={windowHeight - topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is one adjustable element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <IsInSheetContext value>
        {isFullHeight ? (
          <View flex={1} role="dialog" aria-label={title}>
            <View paddingHorizontal="$screen">{header}</View>
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <NativeView role="dialog" aria-label={title} style={contentStyle}>
              {header}
              <View gap={16}>{children}</View>
            </NativeView>
          </BottomSheetScrollView>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

/** Returns the padding of a sheet's scrolling content. */
export function useSheetContentStyle(): ViewStyle {
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: useSafeAreaInsets().bottom + 20 };
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { background, border } = useColors();
  const cornerStyle = { borderTopLeftRadius: 24, borderTopRightRadius: 24 };
  return (
    <NativeView
      style={[
        style,
        cornerStyle,
        { backgroundColor: background, borderColor: border, borderTopWidth: 1 },
      ]}
    />
  );
}

function Handle(): ReactElement {
  return (
    <View paddingVertical={8} alignItems="center">
      <View width={36} height={4} borderRadius={2} backgroundColor="$switchOff" />
    </View>
  );
}
