// The form of Update values: one date, one source, and the amounts typed so far.

import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ValueSource } from '../../constants/enums';
import { type Revaluation, revalueItems } from '../../core/records/bulkEdits';
import {
  createDateSchema,
  createOptionalMoneySchema,
  type MoneyInput,
} from '../../core/records/inputSchemas';
import { valueFieldsSchema } from '../../core/records/schemas';
import { getPreferredCurrency } from '../../core/records/totals';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type Editor, useEditor } from '../../hooks/useEditor';
import { useCommit, useRecords } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';

interface RevaluationInput {
  date: string;
  source: ValueSource;
  /** Holds only the edited rows, so a keystroke costs the same in a collection of any size. */
  amountByItemId: Record<string, MoneyInput>;
}

export interface RevaluationForm {
  editor: Editor<RevaluationInput, Revaluation>;
  /** Returns the row's current input, without subscribing to it. */
  getAmount: (itemId: string) => MoneyInput;
  setAmount: (itemId: string, input: MoneyInput) => void;
  getAmountError: (itemId: string) => string | undefined;
}

export function useRevaluationForm(): RevaluationForm {
  const navigation = useAppNavigation();
  const records = useRecords();
  const commitOperation = useCommit();
  const showToast = useToast();
  const { decimalSeparator, dayMonthOrder, formatDate, formatCount } = useFormatter();
  const today = useToday();
  const moneySchema = useMemo(
    () => createOptionalMoneySchema(decimalSeparator),
    [decimalSeparator],
  );

  const form = useForm<RevaluationInput, unknown, Revaluation>({
    resolver: zodResolver(
      z.object({
        date: createDateSchema({ dayMonthOrder, today }),
        source: valueFieldsSchema.shape.source,
        amountByItemId: z.record(z.string(), moneySchema),
      }),
    ),
    defaultValues: { date: formatDate(today), source: 'owner_estimate', amountByItemId: {} },
  });

  const editor = useEditor(form, async (revaluation) => {
    await commitOperation((context) => revalueItems(context, revaluation));
    const valueCount = Object.values(revaluation.amountByItemId).filter(Boolean).length;
    showToast({ message: `${formatCount(valueCount, 'value')} updated` });
    navigation.goBack();
  });

  return {
    editor,
    getAmount: (itemId) =>
      form.getValues('amountByItemId')[itemId] ?? {
        amountText: '',
        currency: getPreferredCurrency(records, itemId),
      },
    setAmount(itemId, input) {
      const amounts = { ...form.getValues('amountByItemId'), [itemId]: input };
      form.setValue('amountByItemId', amounts, { shouldDirty: true });
    },
    getAmountError(itemId) {
      const input = form.getValues('amountByItemId')[itemId];
      return input && moneySchema.safeParse(input).error?.issues[0]?.message;
    },
  };
}
