// The Event Editor's fields, which follow the chosen type.

import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { MoneyField } from '../../components/form/MoneyField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import type { Option } from '../../components/OptionSheet';
import { DECLARED_VALUE_NOTICE, EARLIER_OWNER_TITLE, EVENT_LABELS } from '../../constants/labels';
import {
  type EventChoice,
  type EventFormOutput,
  type EventFormValues,
  isFieldShown,
} from '../../core/records/eventForm';
import { CHOICE_APPEARANCES } from './choiceAppearances';

const COUNTERPARTY_PLACEHOLDERS: Record<EventChoice, string> = {
  acquired: 'Who you got it from',
  appraised: 'Who appraised it',
  serviced: 'Who did the work',
  exhibited: 'Museum, gallery or show',
  sold: 'Who bought it',
  earlierOwner: 'Who owned or sold it',
  other: 'Who was involved',
  lost: 'Who you reported it to',
  recovered: 'Who returned it',
};

const FOOTNOTES: Partial<Record<EventChoice, string>> = {
  appraised: DECLARED_VALUE_NOTICE,
  sold: 'A sold item keeps its records and leaves your totals. The price isn’t a declared value.',
  earlierOwner: 'Records the item’s past. It doesn’t mark the item sold.',
  lost: 'The item leaves your totals until you mark it recovered.',
  recovered: 'A recovered item returns to your totals.',
};
const MIRROR_FOOTNOTE = 'The date and counterparty are also the item’s acquisition details.';

interface EventFieldsProps {
  control: Control<EventFormValues, unknown, EventFormOutput>;
  choices: readonly EventChoice[];
  itemTitle: string;
  /** True if this event, as an `acquired` event, sets the item's acquisition date and source. */
  mirrorsAcquisition: boolean;
}

export function EventFields({
  control,
  choices,
  itemTitle,
  mirrorsAcquisition,
}: EventFieldsProps): ReactElement {
  const choice = useWatch({ control, name: 'choice' });
  const footnote =
    choice === 'acquired' && mirrorsAcquisition ? MIRROR_FOOTNOTE : FOOTNOTES[choice];
  const optionalProps = { control, placeholder: 'Optional' };

  return (
    <>
      <Group title={itemTitle} footnote={footnote}>
        <SelectField
          control={control}
          name="choice"
          label="Type"
          options={choices.map(getOption)}
        />
        {isFieldShown('title', choice) && (
          <TextField control={control} name="title" label="Title" placeholder="What happened" />
        )}
        <DateField control={control} name="date" label="Date" />
        {isFieldShown('appraisedValue', choice) && (
          <MoneyField {...optionalProps} name="appraisedValue" label="Appraised value" />
        )}
        {isFieldShown('price', choice) && (
          <MoneyField {...optionalProps} name="price" label="Sale price" />
        )}
        {isFieldShown('reference', choice) && (
          <TextField
            {...optionalProps}
            name="reference"
            label="Police reference"
            autoCorrect={false}
          />
        )}
      </Group>
      <Group title="Details">
        <TextField
          control={control}
          name="counterparty"
          label="Counterparty"
          placeholder={COUNTERPARTY_PLACEHOLDERS[choice]}
        />
        <TextField control={control} name="location" label="Location" placeholder="City or venue" />
        <TextField {...optionalProps} name="notes" label="Notes" multiline />
      </Group>
    </>
  );
}

function getOption(choice: EventChoice): Option<EventChoice> {
  const label = choice === 'earlierOwner' ? EARLIER_OWNER_TITLE : EVENT_LABELS[choice];
  return { value: choice, label, ...CHOICE_APPEARANCES[choice] };
}
