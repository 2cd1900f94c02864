// The contract between the three kinds of report and the code that paginates and prints them.

import type { CalendarDate } from '../../utils/calendarDates';
import type { Formatter } from '../../utils/formatter';
import type { Records } from '../storage/records';
import type { Block, Column } from './layout/blocks';
import type { ReportOptions } from './reportOptions';

export interface ReportContext {
  records: Records;
  formatter: Formatter;
  options: ReportOptions;
  policyNumber: string | null;
  today: CalendarDate;
  /** The full width of a page's content. */
  column: Column;
}

export interface ReportContent {
  /** The kind of report, such as "Inventory". */
  label: string;
  title: string;
  fileNameParts: string[];
  /** The title and the totals, with which every part of a split report begins. */
  summaryBlocks: Block[];
  /** Is lazy for long reports, so that layout can yield to the event loop. */
  bodyBlocks: Iterable<Block>;
}
