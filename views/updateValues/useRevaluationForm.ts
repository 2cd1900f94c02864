// The form of Update values: one date, one source, and the amounts typed so far.

import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { ValueSource } from '../../constants/enums';
import { type Revaluation, revalueItems } from '../../core/records/bulkEdits';
import {
  createDateSchema,
  createOptionalMoneySchema,
  type MoneyInput,
} from '../../core/records/inputSchemas';
import { valueFieldsSchema } from '../../core/records/schemas';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type Editor, useEditor } from '../../hooks/useEditor';
import { useCommit } from '../../hooks/useRecords';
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
  amountByItemId: Record<string, MoneyInput>;
  setAmount: (itemId: string, input: MoneyInput) => void;
  getAmountError: (itemId: string) => string | undefined;
}

export function useRevaluationForm(): RevaluationForm {
  const navigation = useAppNavigation();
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
  const amountByItemId = useWatch({ control: form.control, name: 'amountByItemId' });

  const editor = useEditor(form, async (revaluation) => {
    await commitOperation((context) => revalueItems(context, revaluation));
    const valueCount = Object.values(revaluation.amountByItemId).filter(Boolean).length;
    showToast({ message: `${formatCount(valueCount, 'value')} updated` });
    navigation.goBack();
  });

  return {
    editor,
    amountByItemId,
    setAmount(itemId, input) {
      const amounts = { ...form.getValues('amountByItemId'), [itemId]: input };
      form.setValue('amountByItemId', amounts, { shouldDirty: true });
    },
    getAmountError(itemId) {
      const input = amountByItemId[itemId];
      return input && moneySchema.safeParse(input).error?.issues[0]?.message;
    },
  };
}
