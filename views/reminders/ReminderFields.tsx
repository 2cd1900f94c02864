// The fields of the Reminder Editor.

import { type ReactElement, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { type Appearance, CATEGORY_APPEARANCES } from '../../components/appearance';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import type { Option } from '../../components/OptionSheet';
import { REMINDER_TYPES, type ReminderRepeat, type ReminderType } from '../../constants/enums';
import { REMINDER_TYPE_LABELS } from '../../constants/labels';
import { getSortedCollections } from '../../core/records/collections';
import type { Records } from '../../core/storage/records';
import { useRecords } from '../../hooks/useRecords';
import type { ReminderFormOutput, ReminderFormValues } from './reminderForm';

const TYPE_APPEARANCES: Record<ReminderType, Appearance> = {
  insurance_renewal: { icon: 'shield-checkmark-outline', tint: 'blue' },
  appraisal_refresh: { icon: 'ribbon-outline', tint: 'violet' },
  custom: { icon: 'notifications-outline', tint: 'accent' },
};

const TYPE_OPTIONS = REMINDER_TYPES.map((type) => ({
  value: type,
  label: REMINDER_TYPE_LABELS[type],
  ...TYPE_APPEARANCES[type],
}));

const REPEAT_OPTIONS: Option<ReminderRepeat>[] = [
  { value: 'none', label: 'Never' },
  { value: 'yearly', label: 'Every year' },
  { value: 'every_n_months', label: 'Every few months' },
];

interface ReminderFieldsProps {
  control: Control<ReminderFormValues, unknown, ReminderFormOutput>;
}

export function ReminderFields({ control }: ReminderFieldsProps): ReactElement {
  const records = useRecords();
  const linkOptions = useMemo(() => createLinkOptions(records), [records]);
  const [type, repeat] = useWatch({ control, name: ['type', 'repeat'] });

  return (
    <>
      <Group>
        <SelectField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder={REMINDER_TYPE_LABELS[type]}
        />
        <SelectField
          control={control}
          name="linkedId"
          label="Linked to"
          searchLabel="Search collections and items"
          options={linkOptions}
        />
      </Group>
      <Group title="When" footnote="Vitrine notifies you at 9:00 on the due date.">
        <DateField
          control={control}
          name="dueDate"
          label="Due date"
          placeholder="Required"
          allowsFuture
        />
        <SelectField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
        {repeat === 'every_n_months' && (
          <TextField
            control={control}
            name="repeatMonths"
            label="Number of months"
            inputMode="numeric"
          />
        )}
      </Group>
    </>
  );
}

function createLinkOptions(records: Records): Option<string | null>[] {
  const collections = getSortedCollections(records);
  const collectionOptions = collections.map(({ id, name }): Option<string> => ({
    value: id,
    label: name,
    subtitle: 'Collection',
    icon: 'albums-outline',
  }));
  const itemOptions = collections.flatMap(({ id: collectionId, name }) =>
    records.items.getByParent(collectionId).map(({ id, title, category }) => ({
      value: id,
      label: title,
      subtitle: name,
      ...CATEGORY_APPEARANCES[category],
    })),
  );
  return [{ value: null, label: 'Nothing', icon: 'remove' }, ...collectionOptions, ...itemOptions];
}
