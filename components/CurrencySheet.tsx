// A searchable picker of currencies.

import { type ReactElement, useMemo } from 'react';

import { CURRENCIES } from '../constants/currencies';
import { useServices } from '../hooks/useServices';
import { OptionSheet } from './OptionSheet';
import type { SheetVisibility } from './Sheet';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CHF', 'JPY', 'CAD', 'AUD'];

interface CurrencySheetProps extends SheetVisibility {
  title?: string;
  selectedValue: string | null;
  onSelect: (currency: string) => void;
}

/** Lists the selected currency first, then the region's, then the common ones. */
export function CurrencySheet({ title = 'Currency', ...props }: CurrencySheetProps): ReactElement {
  const regionCurrency = useServices().system.locale.currencyCode;
  const { selectedValue } = props;

  const options = useMemo(() => {
    const leadingCodes = [selectedValue, regionCurrency, ...COMMON_CURRENCIES];
    const getRank = (code: string): number =>
      leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
    return CURRENCIES.map(({ code, name }) => ({ value: code, label: code, subtitle: name })).sort(
      (a, b) => getRank(a.value) - getRank(b.value),
    );
  }, [selectedValue, regionCurrency]);

  return <OptionSheet {...props} title={title} searchLabel="Search currencies" options={options} />;
}
