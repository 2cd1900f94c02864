// Words each kind of import question and offers its answers.

import { type ReactElement, useState } from 'react';

import { CurrencySheet } from '../../components/CurrencySheet';
import { CATEGORY_OPTIONS } from '../../components/form/options';
import { Select } from '../../components/form/SelectField';
import { Row } from '../../components/Row';
import type { Answers } from '../../core/spreadsheet/answers';
import { parseAmountCell } from '../../core/spreadsheet/cellAmounts';
import { parseDateCell } from '../../core/spreadsheet/cellDates';
import type { Question } from '../../core/spreadsheet/questions';
import { useFormatter } from '../../hooks/useAppCore';
import { useToday } from '../../hooks/useToday';
import type { DecimalSeparator } from '../../utils/amounts';
import type { DayMonthOrder } from '../../utils/calendarDates';
import { ChoiceCard, QuestionCard } from './QuestionCard';

const YES_OR_NO_WORDING = {
  declaresPrices: {
    title: 'Do prices count as declared values?',
    finding: 'with a purchase price but no value. Only declared values are totaled.',
    yesLabel: 'Yes, declare what I paid',
    noLabel: 'No, I’ll add values later',
  },
  isPerPiece: {
    title: 'Are amounts per piece?',
    finding: 'with a quantity other than 1. Each row becomes one item.',
    yesLabel: 'Per piece, so multiply them',
    noLabel: 'For the whole row',
  },
  isPartialSaleSold: {
    title: 'Have these been sold?',
    finding: 'with only a sale date, only a sale price or only a buyer.',
    yesLabel: 'Yes, mark them sold',
    noLabel: 'No, I still own them',
  },
};

interface QuestionProps<Kind extends Question['kind'] = Question['kind']> {
  question: Question & { kind: Kind };
  answers: Answers;
  onAnswer: (changes: Partial<Answers>) => void;
}

export function QuestionView({ question, ...props }: QuestionProps): ReactElement {
  const { formatCount } = useFormatter();
  if (question.kind === 'dayMonthOrder') return <DateQuestion question={question} {...props} />;
  if (question.kind === 'decimalSeparator')
    return <AmountQuestion question={question} {...props} />;
  if (question.kind === 'currency') return <CurrencyQuestion question={question} {...props} />;

  const { kind } = question;
  const { answers, onAnswer } = props;
  const rowCountText = formatCount(question.rowCount, 'row');
  if (kind === 'category') {
    return (
      <QuestionCard
        title="What kind of items are these?"
        message={`${rowCountText} without one of Vitrine’s categories.`}
      >
        <Select
          label="Category"
          options={CATEGORY_OPTIONS}
          selectedValue={answers.defaultCategory}
          onSelect={(defaultCategory) => onAnswer({ defaultCategory })}
        />
      </QuestionCard>
    );
  }

  const { title, finding, yesLabel, noLabel } = YES_OR_NO_WORDING[kind];
  return (
    <ChoiceCard
      title={title}
      message={`${rowCountText} ${finding}`}
      choices={[
        { value: true, label: yesLabel },
        { value: false, label: noLabel },
      ]}
      selectedValue={answers[kind]}
      onSelect={(isYes) => onAnswer({ [kind]: isYes })}
    />
  );
}

function DateQuestion({
  question: { field, header, example },
  answers: { dayMonthOrders },
  onAnswer,
}: QuestionProps<'dayMonthOrder'>): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();

  function formatExample(order: DayMonthOrder): string | undefined {
    const parsed = parseDateCell(example, order, today);
    return parsed.isValid ? formatDate(parsed.date) : undefined;
  }

  return (
    <ChoiceCard<DayMonthOrder>
      title={`Which date is ${example}?`}
      message={`Your answer applies to all of “${header}”.`}
      choices={[
        { value: 'dayFirst', label: 'Day first', subtitle: formatExample('dayFirst') },
        { value: 'monthFirst', label: 'Month first', subtitle: formatExample('monthFirst') },
      ]}
      selectedValue={dayMonthOrders[field]}
      onSelect={(order) => onAnswer({ dayMonthOrders: { ...dayMonthOrders, [field]: order } })}
    />
  );
}

function AmountQuestion({
  question: { field, header, example },
  answers: { decimalSeparators },
  onAnswer,
}: QuestionProps<'decimalSeparator'>): ReactElement {
  const { formatExactAmount } = useFormatter();
  const hasComma = /\d,\d{3}/.test(example);
  const markName = hasComma ? 'comma' : 'point';
  const otherSeparator = hasComma ? '.' : ',';
  const parsed = parseAmountCell(example, otherSeparator);

  return (
    <ChoiceCard<DecimalSeparator>
      title={`How much is ${example}?`}
      message={`Your answer applies to all of “${header}”.`}
      choices={[
        {
          value: otherSeparator,
          label: `The ${markName} marks thousands`,
          subtitle: parsed.isValid ? formatExactAmount(parsed.amountCents) : undefined,
        },
        {
          value: hasComma ? ',' : '.',
          label: `The ${markName} marks decimals`,
          subtitle: 'Rows with three decimals can’t be imported',
        },
      ]}
      selectedValue={decimalSeparators[field]}
      onSelect={(separator) =>
        onAnswer({ decimalSeparators: { ...decimalSeparators, [field]: separator } })
      }
    />
  );
}

function CurrencyQuestion({
  question: { mark, example },
  answers: { currencyByMark },
  onAnswer,
}: QuestionProps<'currency'>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currency = currencyByMark.get(mark);

  return (
    <QuestionCard
      title={mark ? `Which currency is “${mark}”?` : 'Which currency are the amounts in?'}
      message={`The file doesn’t say for amounts such as ${example}.`}
    >
      <Row title="Currency" value={currency} onPress={() => setIsSheetOpen(true)} />
      <CurrencySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedValue={currency ?? null}
        onSelect={(code) => onAnswer({ currencyByMark: new Map(currencyByMark).set(mark, code) })}
      />
    </QuestionCard>
  );
}
