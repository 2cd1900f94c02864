// The last step of an import: what will be saved, and what will not.

import { type ReactElement, useState } from 'react';

import { CATEGORY_APPEARANCES } from '../../components/appearance';
import { StatusBadge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Group, SectionTitle, Separator } from '../../components/Group';
import { Row, SwitchRow } from '../../components/Row';
import { BottomBar } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FREE_ITEM_LIMIT, MAX_TITLE_LENGTH } from '../../constants/limits';
import { shortenText } from '../../core/spreadsheet/cellText';
import { type ExceededLimit, findExceededLimit } from '../../core/spreadsheet/commitImport';
import type { BadRow, ImportEntry, ImportPreview } from '../../core/spreadsheet/previewImport';
import { useFormatter } from '../../hooks/useAppCore';
import { useIsPlusActive, usePlanGuard } from '../../hooks/usePlus';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import { ImportSummary } from './ImportSummary';
import { PreviewNotices } from './PreviewNotices';
import { StepList } from './StepList';

interface PreviewStepProps {
  preview: ImportPreview;
  onImport: () => void;
}

export function PreviewStep({ preview, onImport }: PreviewStepProps): ReactElement {
  const { entries, badRows } = preview;
  const { formatCount } = useFormatter();
  const guardByPlan = usePlanGuard();
  const planContext = { records: useRecords(), isPlusActive: useIsPlusActive() };
  const exceededLimit = findExceededLimit(planContext, preview);
  const hasBadRows = badRows.length > 0;
  const [tab, setTab] = useState<'problems' | 'items'>(hasBadRows ? 'problems' : 'items');
  const [skipsBadRows, setSkipsBadRows] = useState(false);

  function requestImport(): void {
    if (exceededLimit) guardByPlan(exceededLimit.reason, onImport, exceededLimit.count);
    else onImport();
  }

  const header = (
    <>
      {exceededLimit && <LimitBanner limit={exceededLimit} />}
      {entries.length > 0 ? (
        <ImportSummary preview={preview} />
      ) : (
        <Banner
          tint="red"
          title="No row can be imported"
          message="Go back and check the columns, or correct the file."
        />
      )}
      {hasBadRows && entries.length > 0 && (
        <SegmentedControl
          role="tab"
          segments={[
            { value: 'problems', label: formatCount(badRows.length, 'problem') },
            { value: 'items', label: formatCount(entries.length, 'item') },
          ]}
          selectedValue={tab}
          onSelect={setTab}
        />
      )}
      {tab === 'items' && <PreviewNotices preview={preview} />}
      <SectionTitle>{tab === 'items' ? 'Items' : 'Rows that can’t be imported'}</SectionTitle>
    </>
  );

  return (
    <>
      <StepList<ImportEntry | BadRow>
        entries={tab === 'items' ? entries : badRows}
        header={header}
        renderEntry={(entry) =>
          'item' in entry ? <EntryRow entry={entry} /> : <ProblemRow badRow={entry} />
        }
      />
      <Separator />
      <BottomBar>
        {hasBadRows && entries.length > 0 && (
          <Group>
            <SwitchRow
              title={`Skip ${formatCount(badRows.length, 'row')}`}
              isOn={skipsBadRows}
              onChange={setSkipsBadRows}
            />
          </Group>
        )}
        <Button label="Import" isDisabled={hasBadRows && !skipsBadRows} onPress={requestImport} />
      </BottomBar>
    </>
  );
}

function LimitBanner({ limit: { reason, count } }: { limit: ExceededLimit }): ReactElement {
  const { formatInteger, formatCount } = useFormatter();
  const storedCount = useRecords().items.rowCount;
  const message =
    reason === 'itemLimit'
      ? `The free plan holds ${FREE_ITEM_LIMIT} items. You have ${formatInteger(storedCount)}, and this file adds ${formatInteger(count)}.`
      : `The free plan holds one collection, and this import adds ${formatCount(count, 'collection')}. You can go back and import into one instead.`;
  return <Banner icon="diamond-outline" title="This import needs Vitrine Plus" message={message} />;
}

function EntryRow({ entry: { item, value } }: { entry: ImportEntry }): ReactElement {
  const { formatDate, formatMoney } = useFormatter();
  const { acquisitionPriceCents: amountCents, acquisitionCurrency: currency } = item;
  const details = joinDetails([
    item.maker !== null && !item.title.includes(item.maker) && item.maker,
    item.serialNumber,
    item.acquiredOn && formatDate(item.acquiredOn),
    amountCents !== null && currency && `Paid ${formatMoney({ amountCents, currency })}`,
    value && item.status === 'owned' && `Declared ${formatMoney(value)}`,
  ]);
  return (
    <Row
      {...CATEGORY_APPEARANCES[item.category]}
      title={item.title}
      subtitle={details || undefined}
      trailing={<StatusBadge status={item.status} />}
    />
  );
}

function ProblemRow({ badRow: { rowNumber, title, cause } }: { badRow: BadRow }): ReactElement {
  return (
    <Row
      icon="alert-circle-outline"
      tint="red"
      title={joinDetails([`Row ${rowNumber}`, shortenText(title, MAX_TITLE_LENGTH)])}
      subtitle={cause}
    />
  );
}
