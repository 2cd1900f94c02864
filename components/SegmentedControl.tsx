// A row of mutually exclusive tabs or options.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { MIN_TOUCH_TARGET } from '../constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  /** `tab` switches the content below. `radio` chooses an option. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <XStack
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      borderRadius={14}
      backgroundColor="$fill"
    >
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onSelect(value)}
            style={{ flex: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 }}
          >
            <View
              flexGrow={1}
              paddingHorizontal={4}
              justifyContent="center"
              borderRadius={11}
              backgroundColor={isSelected ? '$surfaceRaised' : undefined}
              style={isSelected ? { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' } : undefined}
            >
              <Text
                fontSize={14}
                textAlign="center"
                weight={isSelected ? 'semibold' : 'medium'}
                isSecondary={!isSelected}
                maxFontSizeMultiplier={1.25}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </XStack>
  );
}
