// One item of Update values: its current value, and an input for the new one.

import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { View, XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { Input } from '../../components/Input';
import { ItemRow } from '../../components/ItemRow';
import { Text } from '../../components/Text';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import { normalizeMoneyInput } from '../../core/records/normalizeMoneyInput';
import { getItemValue } from '../../core/records/totals';
import type { Item } from '../../core/records/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useAppCore';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import type { RevaluationForm } from './useRevaluationForm';

interface AmountRowProps {
  item: Item;
  form: RevaluationForm;
  onChooseCurrency: () => void;
}

export function AmountRow({ item, form, onChooseCurrency }: AmountRowProps): ReactElement {
  const { decimalSeparator, formatMoney, formatDate } = useFormatter();
  const value = getItemValue(useRecords(), item.id);
  // `compute` limits the subscription to this row, so a keystroke re-renders no other.
  const editedInput = useWatch({
    control: form.editor.control,
    name: 'amountByItemId',
    compute: (amountByItemId) => amountByItemId[item.id],
  });
  const input = editedInput ?? form.getAmount(item.id);
  const errorMessage = editedInput && form.getAmountError(item.id);
  // Half-typed text such as "1,4" is not judged until the input loses focus.
  const [isTyping, setIsTyping] = useState(false);
  const visibleError = isTyping ? undefined : errorMessage;
  useAnnouncement(visibleError && `${item.title}: ${visibleError}`);

  function handleBlur(): void {
    setIsTyping(false);
    if (input.amountText !== '')
      form.setAmount(item.id, normalizeMoneyInput(input, decimalSeparator));
  }

  return (
    <View backgroundColor={visibleError ? '$redSoft' : undefined}>
      <ItemRow item={item}>
        <Text variant="caption" isSecondary isTabular>
          {value ? joinDetails([formatMoney(value), formatDate(value.date)]) : 'No value'}
        </Text>
        <XStack marginTop={4} alignItems="center" borderRadius="$tile" backgroundColor="$fill">
          <Input
            aria-label={`${item.title}, new value`}
            accessibilityHint={visibleError}
            placeholder="New value"
            value={input.amountText}
            onChangeText={(amountText) => form.setAmount(item.id, { ...input, amountText })}
            onFocus={() => setIsTyping(errorMessage === undefined)}
            onBlur={handleBlur}
            // At a larger size, the input beside its currency would show only five digits.
            maxFontSizeMultiplier={1.4}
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
      </ItemRow>
    </View>
  );
}
