// The item's custom fields, and the suggested labels that add one.

import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View, XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Group, SectionTitle } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { MAX_CUSTOM_FIELD_COUNT } from '../../constants/limits';
import { createCustomField, getUnusedLabels } from '../../core/records/customFields';
import type { ItemFormControl } from './useItemEditor';

export function CustomFieldsSection({ control }: { control: ItemFormControl }): ReactElement {
  const { fields, append, move, remove } = useFieldArray({ control, name: 'customFields' });
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });
  const { index: menuIndex } = menu;

  function addField(label: string): void {
    const focusName = `customFields.${fields.length}.${label === '' ? 'label' : 'value'}`;
    append(createCustomField(label, ''), { focusName });
  }

  return (
    <View gap={8}>
      <SectionTitle>Custom fields</SectionTitle>
      {fields.map(({ id }, index) => (
        <View key={id} marginBottom={6}>
          <CustomFieldCard
            control={control}
            index={index}
            onMenuPress={() => setMenu({ isOpen: true, index })}
          />
        </View>
      ))}
      {fields.length < MAX_CUSTOM_FIELD_COUNT && (
        <LabelSuggestions control={control} onSelect={addField} />
      )}
      <MenuSheet
        title={`Field ${menuIndex + 1}`}
        isOpen={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        actions={[
          menuIndex > 0 && {
            title: 'Move up',
            icon: 'arrow-up',
            onPress: () => move(menuIndex, menuIndex - 1),
          },
          menuIndex < fields.length - 1 && {
            title: 'Move down',
            icon: 'arrow-down',
            onPress: () => move(menuIndex, menuIndex + 1),
          },
          {
            title: 'Remove field',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => remove(menuIndex),
          },
        ]}
      />
    </View>
  );
}

interface CustomFieldCardProps {
  control: ItemFormControl;
  index: number;
  onMenuPress: () => void;
}

function CustomFieldCard({ control, index, onMenuPress }: CustomFieldCardProps): ReactElement {
  const fieldName = `field ${index + 1}`;
  return (
    <Group>
      <TextField
        control={control}
        name={`customFields.${index}.label`}
        label="Label"
        aria-label={`Label of ${fieldName}`}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${fieldName}`}
            background={null}
            color="textSecondary"
            onPress={onMenuPress}
          />
        }
      />
      <TextField
        control={control}
        name={`customFields.${index}.value`}
        label="Value"
        aria-label={`Value of ${fieldName}`}
        multiline
        style={{ minHeight: 23 }}
      />
      <SwitchField
        control={control}
        name={`customFields.${index}.showInReports`}
        label="Show in reports"
      />
    </Group>
  );
}

interface LabelSuggestionsProps {
  control: ItemFormControl;
  onSelect: (label: string) => void;
}

function LabelSuggestions({ control, onSelect }: LabelSuggestionsProps): ReactElement {
  const unusedLabels = useWatch({
    control,
    compute: ({ category, customFields }) =>
      getUnusedLabels(
        category,
        customFields.map(({ label }) => label),
      ),
  });
  return (
    <XStack flexWrap="wrap" columnGap={8} marginTop={-4}>
      {unusedLabels.map((label) => (
        <Chip
          key={label}
          label={label}
          accessibleName={`Add ${label}`}
          icon="add"
          onPress={() => onSelect(label)}
        />
      ))}
      <Chip
        label="Add your own"
        icon="create-outline"
        background="fill"
        onPress={() => onSelect('')}
      />
    </XStack>
  );
}
