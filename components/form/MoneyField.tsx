// A form field whose value is a `MoneyInput`: typed amount text and a currency.

import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';
import { View } from 'tamagui';

import type { MoneyInput } from '../../core/records/inputSchemas';
import { normalizeMoneyInput } from '../../core/records/normalizeMoneyInput';
import { useFormatter } from '../../hooks/useAppCore';
import { Chip } from '../Chip';
import { CurrencySheet } from '../CurrencySheet';
import type { FieldProps } from './FieldFrame';
import { InputField, type InputFieldProps } from './InputField';

// The library's number mask reads "1400" as 14.00. This one only bounds the length and drops line
// breaks, since dropping the "k" of a pasted "1.5k" would change its meaning.
const AMOUNT_MASK = Array.from({ length: 32 }, () => /./);

export function MoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & Pick<InputFieldProps, 'autoFocus' | 'placeholder'>): ReactElement {
  const { decimalSeparator } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { amountText, currency }: MoneyInput = value;

  function normalizeInput(): void {
    onChange(normalizeMoneyInput(value, decimalSeparator));
    onBlur();
  }

  return (
    <>
      <InputField
        ref={ref}
        value={amountText}
        onChangeText={(text) =>
          onChange({ amountText: formatWithMask({ text, mask: AMOUNT_MASK }).masked, currency })
        }
        onBlur={normalizeInput}
        inputMode="decimal"
        errorMessage={error?.message}
        trailing={
          <View paddingRight={6}>
            <Chip
              label={currency}
              accessibleName={`Currency, ${currency}`}
              trailingIcon="chevron-down"
              background="fill"
              onPress={() => setIsPickerOpen(true)}
            />
          </View>
        }
        {...inputProps}
      />
      <CurrencySheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedValue={currency}
        onSelect={(selectedCurrency) => onChange({ amountText, currency: selectedCurrency })}
      />
    </>
  );
}
