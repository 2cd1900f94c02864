// States each assumption that an import makes, with the rows that it affects.

import type { ReactElement } from 'react';

import { Group } from '../../components/Group';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { ImportPreview } from '../../core/spreadsheet/previewImport';
import type { NoticeKind } from '../../core/spreadsheet/RowReader';
import { useFormatter } from '../../hooks/useAppCore';
import type { Formatter } from '../../utils/formatter';

const LISTED_ROW_COUNT = 3;

const NOTICES: Record<NoticeKind, { icon: IconName; title: string; message: string }> = {
  shortRow: {
    icon: 'swap-horizontal-outline',
    title: 'Fewer cells than columns',
    message: 'Values may sit under the wrong column.',
  },
  duplicate: {
    icon: 'copy-outline',
    title: 'Possibly imported before',
    message: 'You have items with the same title and serial. These are added again.',
  },
  undatedSale: { icon: 'pricetag-outline', title: 'Sales without a date', message: 'Dated today.' },
  undatedLoss: {
    icon: 'calendar-outline',
    title: 'Losses without a date',
    message: 'Dated today.',
  },
  undatedValue: {
    icon: 'calendar-outline',
    title: 'Values without a date',
    message: 'Declared as of today.',
  },
  shortYear: {
    icon: 'time-outline',
    title: 'Two-digit years',
    message: 'Read as a year within the last hundred.',
  },
  shortenedTitle: {
    icon: 'cut-outline',
    title: 'Long titles shortened',
    message: 'The full title is kept in the description.',
  },
  keptAsText: {
    icon: 'text-outline',
    title: 'Cells that don’t fit their field',
    message: 'Their text is kept in a custom field.',
  },
  unknownGrade: {
    icon: 'ribbon-outline',
    title: 'Grades from another scale',
    message: 'Kept as written in the condition notes.',
  },
};

export function PreviewNotices({ preview }: { preview: ImportPreview }): ReactElement | null {
  const formatter = useFormatter();
  if (preview.rowNumbersByNotice.size === 0) return null;
  return (
    <Group title="Good to know">
      {Array.from(preview.rowNumbersByNotice, ([kind, rowNumbers]) => {
        const { icon, title, message } = NOTICES[kind];
        const subtitle = `${formatRowNumbers(rowNumbers, formatter)}. ${message}`;
        return <Row key={kind} icon={icon} tint="blue" title={title} subtitle={subtitle} />;
      })}
    </Group>
  );
}

/** "Row 4", or "Rows 2, 4, 6 and 30 more". */
function formatRowNumbers(rowNumbers: readonly number[], { formatInteger }: Formatter): string {
  const noun = rowNumbers.length === 1 ? 'Row' : 'Rows';
  const listedRows = `${noun} ${rowNumbers.slice(0, LISTED_ROW_COUNT).join(', ')}`;
  const remainingCount = rowNumbers.length - LISTED_ROW_COUNT;
  return remainingCount > 0
    ? `${listedRows} and ${formatInteger(remainingCount)} more`
    : listedRows;
}
