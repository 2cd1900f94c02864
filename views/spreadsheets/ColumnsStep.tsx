// The first step of an import: the destination, and the field of each column.

import { type ReactElement, useState } from 'react';
import { View, XStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footnote, Group, SectionTitle } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { type Option, OptionSheet } from '../../components/OptionSheet';
import { SwitchRow } from '../../components/Row';
import { BottomBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinLines, shortenText } from '../../core/spreadsheet/cellText';
import { getDestinationError } from '../../core/spreadsheet/destination';
import {
  type Field,
  FIELD_LABELS,
  FIELDS,
  getMappedField,
  hasTitleSource,
} from '../../core/spreadsheet/fields';
import { type Column, countFieldHeaders } from '../../core/spreadsheet/table';
import { useFormatter } from '../../hooks/useAppCore';
import { joinDetails } from '../../utils/text';
import { DestinationFields } from './DestinationFields';
import { StepList } from './StepList';
import type { ImportDraft } from './useImportDraft';

const CUSTOM_FIELD_LABEL = 'Custom field';
const MAX_SAMPLE_LENGTH = 40;

interface ColumnsStepProps {
  draft: ImportDraft;
  onContinue: () => void;
}

export function ColumnsStep({ draft, onContinue }: ColumnsStepProps): ReactElement {
  const { table, mapping } = draft;
  const { formatCount } = useFormatter();
  const [selectedColumn, setSelectedColumn] = useState<Column>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filledColumns = table.columns.filter(({ samples }) => samples.length > 0);
  const emptyCount = table.columns.length - filledColumns.length;
  const canContinue = hasTitleSource(mapping) && !getDestinationError(draft.destination);

  return (
    <>
      <StepList
        entries={filledColumns}
        header={<ColumnsHeader draft={draft} columnCount={filledColumns.length} />}
        renderEntry={(column) => (
          <ColumnRow
            column={column}
            field={getMappedField(mapping, column.index)}
            onPress={() => {
              setSelectedColumn(column);
              setIsSheetOpen(true);
            }}
          />
        )}
        footer={
          <Footnote>
            A custom field keeps its column’s name and text, so nothing is lost.
            {emptyCount > 0 && ` Not shown: ${formatCount(emptyCount, 'empty column')}.`}
          </Footnote>
        }
      />
      <BottomBar>
        <Button label="Continue" isDisabled={!canContinue} onPress={onContinue} />
      </BottomBar>
      <OptionSheet
        title={formatSample(selectedColumn?.header ?? '')}
        searchLabel="Search fields"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={createFieldOptions(draft, selectedColumn)}
        selectedValue={selectedColumn ? getMappedField(mapping, selectedColumn.index) : null}
        onSelect={(field) => selectedColumn && draft.setColumnField(selectedColumn.index, field)}
      />
    </>
  );
}

function formatSample(text: string): string {
  return shortenText(joinLines(text), MAX_SAMPLE_LENGTH);
}

function createFieldOptions(
  { table, mapping }: ImportDraft,
  selectedColumn: Column | undefined,
): Option<Field | null>[] {
  const fieldOptions = FIELDS.map((field) => {
    const column = table.columns[mapping[field] ?? -1];
    const isTaken = column && column !== selectedColumn && column.samples.length > 0;
    const subtitle = isTaken ? `Replaces “${formatSample(column.header)}”` : undefined;
    return { value: field, label: FIELD_LABELS[field], subtitle };
  });
  const subtitle = 'Keeps the column’s name and text';
  return [{ value: null, label: CUSTOM_FIELD_LABEL, subtitle }, ...fieldOptions];
}

function ColumnsHeader({
  draft,
  columnCount,
}: {
  draft: ImportDraft;
  columnCount: number;
}): ReactElement {
  const { table, mapping } = draft;
  const { formatCount } = useFormatter();
  const { titleRows, firstRow } = table;
  const titleText = joinDetails(titleRows.flatMap(({ cells }) => cells));

  return (
    <>
      <DestinationFields draft={draft} />
      {countFieldHeaders(firstRow) < 2 && (
        <Group>
          <SwitchRow
            title={`Row ${firstRow.rowNumber} holds column names`}
            isOn={table.hasHeader}
            onChange={draft.setHasHeader}
          />
        </Group>
      )}
      {titleRows.length > 0 && (
        <Banner
          title={`${formatCount(titleRows.length, 'row')} above the table left out`}
          message={shortenText(titleText, MAX_SAMPLE_LENGTH * 3)}
        />
      )}
      {!hasTitleSource(mapping) && (
        <Banner
          tint="accent"
          title="Which column names each item?"
          message="Tap it below and choose Title."
        />
      )}
      {hasTitleSource(mapping) && mapping.title === undefined && (
        <Banner
          title="No title column"
          message="Each item is named after its maker and model, or else its description."
        />
      )}
      <SectionTitle>
        {joinDetails([formatCount(table.rows.length, 'row'), formatCount(columnCount, 'column')])}
      </SectionTitle>
    </>
  );
}

interface ColumnRowProps {
  column: Column;
  field: Field | null;
  onPress: () => void;
}

function ColumnRow({ column, field, onPress }: ColumnRowProps): ReactElement {
  const fieldLabel = field ? FIELD_LABELS[field] : CUSTOM_FIELD_LABEL;
  const samplesText = joinDetails(column.samples.map(formatSample));
  const color = field ? 'accent' : 'textSecondary';

  return (
    <Touchable
      aria-label={`${column.header}, ${fieldLabel}`}
      accessibilityHint={samplesText}
      onPress={onPress}
    >
      <View minHeight={54} paddingHorizontal={16} paddingVertical={10} gap={2}>
        <XStack flexWrap="wrap" columnGap={12} rowGap={2} alignItems="center">
          <Text variant="label" flexGrow={1} flexShrink={1} numberOfLines={2}>
            {column.header}
          </Text>
          <XStack
            flexShrink={1}
            paddingHorizontal={10}
            paddingVertical={4}
            gap={4}
            alignItems="center"
            borderRadius="$full"
            backgroundColor={field ? '$accentSubtle' : '$fill'}
          >
            <Text variant="caption" weight="semibold" color={`$${color}`} flexShrink={1}>
              {fieldLabel}
            </Text>
            <Icon name="chevron-down" size={13} color={color} />
          </XStack>
        </XStack>
        <Text variant="caption" isSecondary numberOfLines={1}>
          {samplesText}
        </Text>
      </View>
    </Touchable>
  );
}
