// One item of Update values: its current value, and an input for the new one.

import { type ReactElement, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { View, XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { ItemThumbnail } from '../../components/Thumbnail';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import type { MoneyInput } from '../../core/records/inputSchemas';
import { normalizeMoneyInput } from '../../core/records/normalizeMoneyInput';
import { getItemValue } from '../../core/records/totals';
import type { Item } from '../../core/records/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useAppCore';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';

interface AmountRowProps {
  item: Item;
  input: MoneyInput;
  errorMessage: string | undefined;
  onChange: (input: MoneyInput) => void;
  onChooseCurrency: () => void;
}

export function AmountRow({
  item,
  input,
  errorMessage,
  onChange,
  onChooseCurrency,
}: AmountRowProps): ReactElement {
  const { decimalSeparator, formatMoney, formatDate } = useFormatter();
  const value = getItemValue(useRecords(), item.id);
  // Half-typed text such as "1,4" is not judged until the input loses focus.
  const [isTyping, setIsTyping] = useState(false);
  const visibleError = isTyping ? undefined : errorMessage;
  useAnnouncement(visibleError && `${item.title}: ${visibleError}`);

  function handleBlur(): void {
    setIsTyping(false);
    if (input.amountText !== '') onChange(normalizeMoneyInput(input, decimalSeparator));
  }

  return (
    <XStack padding={10} gap={12} backgroundColor={visibleError ? '$redSoft' : undefined}>
      <ItemThumbnail item={item} style={{ width: 56, height: 56, borderRadius: 10 }} />
      <View flex={1} gap={6}>
        <View>
          <Text weight="semibold" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" isSecondary isTabular>
            {value ? joinDetails([formatMoney(value), formatDate(value.date)]) : 'No value'}
          </Text>
        </View>
        <XStack alignItems="center" borderRadius="$tile" backgroundColor="$fill">
          <Input
            aria-label={`${item.title}, new value`}
            accessibilityHint={visibleError}
            placeholder="New value"
            value={input.amountText}
            onChangeText={(amountText) => onChange({ ...input, amountText })}
            onFocus={() => setIsTyping(errorMessage === undefined)}
            onBlur={handleBlur}
            inputMode="decimal"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => KeyboardController.setFocusTo('next')}
            style={{ flex: 1, minHeight: MIN_TOUCH_TARGET, paddingLeft: 12 }}
          />
          <Chip
            label={input.currency}
            accessibleName={`${item.title}, currency, ${input.currency}`}
            trailingIcon="chevron-down"
            background="fill"
            onPress={onChooseCurrency}
          />
        </XStack>
        {visibleError !== undefined && (
          <Text role="alert" variant="caption" color="$red">
            {visibleError}
          </Text>
        )}
      </View>
    </XStack>
  );
}
