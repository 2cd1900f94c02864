// The bars at the top of screens.

import type { ReactElement, ReactNode } from 'react';
import { styled, View, XStack } from 'tamagui';

import { MIN_TOUCH_TARGET } from '../constants/layout';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const HeaderBar = styled(XStack, {
  minHeight: 60,
  paddingHorizontal: '$screen',
  paddingVertical: 8,
  gap: 8,
  alignItems: 'center',
});

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}

export function CloseButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />;
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Defaults to the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed or modal screen, with a centered title. */
export function Header({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: HeaderProps): ReactElement {
  return (
    <HeaderBar>
      <XStack minWidth={MIN_TOUCH_TARGET}>{leading}</XStack>
      <View flex={1}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            textAlign="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            isSecondary
            textAlign="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <XStack minWidth={MIN_TOUCH_TARGET} gap={8} justifyContent="flex-end" alignItems="center">
        {trailing}
      </XStack>
    </HeaderBar>
  );
}

/** The header of a tab, with a large title. */
export function TabHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <HeaderBar minHeight={68}>
      <Text
        role="heading"
        variant="largeTitle"
        flex={1}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
      {trailing}
    </HeaderBar>
  );
}
