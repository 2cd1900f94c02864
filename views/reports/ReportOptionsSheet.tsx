// Edits a report's remembered options. Closing the sheet in any way applies them.

import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { View } from 'tamagui';

import { Button } from '../../components/Button';
import { InputField } from '../../components/form/InputField';
import { Group, SectionTitle } from '../../components/Group';
import { SwitchRow } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetVisibility } from '../../components/Sheet';
import { MAX_LINE_LENGTH } from '../../constants/limits';
import type { ReportRequest } from '../../constants/routes';
import { updateCollection } from '../../core/records/collections';
import { getRegionalPaperSize } from '../../core/reports/layout/paper';
import {
  getReportCollection,
  REPORT_OPTIONS_PREFERENCE,
  type ReportOptions,
} from '../../core/reports/reportOptions';
import { usePreference } from '../../hooks/usePreference';
import { useCommitWithToast, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

const PAPER_SEGMENTS = [
  { value: 'letter', label: 'US Letter' },
  { value: 'a4', label: 'A4' },
] as const;

export function ReportOptionsSheet({
  request,
  isOpen,
  onClose,
}: SheetVisibility & { request: ReportRequest }): ReactElement {
  const { system } = useServices();
  const commitWithToast = useCommitWithToast();
  const collection = getReportCollection(useRecords(), request);
  const [storedOptions, storeOptions] = usePreference(REPORT_OPTIONS_PREFERENCE);
  const [options, setOptions] = useState(storedOptions);
  const [policyNumber, setPolicyNumber] = useState(collection?.policyNumber ?? '');

  function changeOptions(changes: Partial<ReportOptions>): void {
    setOptions({ ...options, ...changes });
  }

  function applyOptions(): void {
    onClose();
    const trimmedOptions = { ...options, ownerName: options.ownerName.trim() };
    // Storing equal options would generate the same report again.
    if (JSON.stringify(trimmedOptions) !== JSON.stringify(storedOptions)) {
      storeOptions(trimmedOptions);
    }
    if (collection && policyNumber.trim() !== (collection.policyNumber ?? '')) {
      void commitWithToast((context) => updateCollection(context, collection.id, { policyNumber }));
    }
  }

  return (
    <Sheet title="Report options" isOpen={isOpen} onClose={applyOptions}>
      <Group footnote={collection && `The policy number is kept with “${collection.name}”.`}>
        <InputField
          label="Owner name"
          placeholder="Optional"
          value={options.ownerName}
          onChangeText={(ownerName) => changeOptions({ ownerName })}
          maxLength={MAX_LINE_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          {...(!collection && { returnKeyType: 'done', onSubmitEditing: Keyboard.dismiss })}
        />
        {collection && (
          <InputField
            label="Policy number"
            placeholder="Optional"
            value={policyNumber}
            onChangeText={setPolicyNumber}
            maxLength={MAX_LINE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={Keyboard.dismiss}
          />
        )}
      </Group>
      <View gap={8}>
        <SectionTitle>Paper size</SectionTitle>
        <SegmentedControl
          segments={PAPER_SEGMENTS}
          selectedValue={options.paperSize ?? getRegionalPaperSize(system.locale.regionCode)}
          onSelect={(paperSize) => changeOptions({ paperSize })}
        />
      </View>
      {request.kind === 'inventory' && (
        <Group>
          <SwitchRow
            title="Include receipts"
            subtitle="Adds each item’s receipts after the list"
            isOn={options.includesReceipts}
            onChange={(includesReceipts) => changeOptions({ includesReceipts })}
          />
        </Group>
      )}
      {request.kind === 'provenance' && (
        <Group>
          <SwitchRow
            title="Buyer’s copy"
            subtitle="Leaves out prices, values, names, notes, documents and the policy number"
            isOn={options.isBuyersCopy}
            onChange={(isBuyersCopy) => changeOptions({ isBuyersCopy })}
          />
        </Group>
      )}
      <Button label="Done" onPress={applyOptions} />
    </Sheet>
  );
}
