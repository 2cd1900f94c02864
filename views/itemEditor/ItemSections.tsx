// The Item Editor's sections for identity, acquisition and condition.

import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View, XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { MoneyField } from '../../components/form/MoneyField';
import { CATEGORY_OPTIONS } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Group, SectionTitle } from '../../components/Group';
import { CONDITION_GRADES } from '../../constants/enums';
import { CONDITION_LABELS } from '../../constants/labels';
import type { ItemFormControl } from './useItemEditor';

interface SectionProps {
  control: ItemFormControl;
}

export function IdentitySection({
  control,
  focusesSerial,
}: SectionProps & { focusesSerial: boolean }): ReactElement {
  // Autocorrection would replace makers' names and reference numbers.
  const nameProps = { control, autoCorrect: false, autoCapitalize: 'words' } as const;
  return (
    <Group title="Identity">
      <TextField control={control} name="title" label="Title" placeholder="Required" />
      <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <TextField {...nameProps} name="maker" label="Maker" placeholder="Brand, artist or mint" />
      <TextField {...nameProps} name="model" label="Model" placeholder="Name or reference" />
      <TextField
        {...nameProps}
        name="serialNumber"
        label="Serial number"
        placeholder="As marked on the item"
        autoCapitalize="characters"
        spellCheck={false}
        autoFocus={focusesSerial}
      />
    </Group>
  );
}

export function AcquisitionSection({
  control,
  isNewItem,
}: SectionProps & { isNewItem: boolean }): ReactElement {
  return (
    <View gap={8}>
      <Group title="Acquisition">
        <DateField control={control} name="acquiredOn" label="Acquisition date" />
        <MoneyField control={control} name="price" label="Price" placeholder="What you paid" />
        <TextField
          control={control}
          name="acquiredFrom"
          label="Acquired from"
          placeholder="Dealer, auction or person"
        />
      </Group>
      {isNewItem && <DeclaredValueSwitch control={control} />}
    </View>
  );
}

function DeclaredValueSwitch({ control }: SectionProps): ReactElement | null {
  const hasDatedPrice = useWatch({
    control,
    name: ['acquiredOn', 'price'],
    compute: ([dateText, { amountText }]) => dateText.trim() !== '' && amountText.trim() !== '',
  });
  if (!hasDatedPrice) return null;
  return (
    <Group>
      <SwitchField
        control={control}
        name="declaresPriceAsValue"
        label="Use as declared value"
        subtitle="Counts the price in your totals"
      />
    </Group>
  );
}

export function ConditionSection({ control }: SectionProps): ReactElement {
  return (
    <View gap={8}>
      <SectionTitle>Condition</SectionTitle>
      <ConditionGradeField control={control} />
      <Group>
        <TextField
          control={control}
          name="conditionNotes"
          label="Condition notes"
          placeholder="Wear, repairs or missing parts"
          multiline
        />
      </Group>
    </View>
  );
}

/** Pressing the selected grade clears it. */
function ConditionGradeField({ control }: SectionProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'conditionGrade' });
  return (
    <XStack
      role="radiogroup"
      aria-label="Condition grade"
      flexWrap="wrap"
      columnGap={8}
      marginVertical={-4}
    >
      {CONDITION_GRADES.map((grade) => (
        <Chip
          key={grade}
          label={CONDITION_LABELS[grade]}
          isSelected={grade === value}
          onPress={() => onChange(grade === value ? null : grade)}
        />
      ))}
    </XStack>
  );
}
