// Runs the steps of a spreadsheet import without its screens.

import type { AppCore } from '../../core/appCore';
import type { Answers } from '../../core/spreadsheet/answers';
import type { Destination } from '../../core/spreadsheet/destination';
import { guessMapping } from '../../core/spreadsheet/headers';
import { type ImportPreview, previewImport } from '../../core/spreadsheet/previewImport';
import { createQuestionnaire, type Question } from '../../core/spreadsheet/questions';
import { parseRows } from '../../core/spreadsheet/readRows';
import { createTable } from '../../core/spreadsheet/table';
import type { TaskOptions } from '../../utils/async';
import { getLocalDate } from '../../utils/calendarDates';

export interface CsvImportOptions extends TaskOptions {
  /** Overrides the default answers. */
  answers?: Partial<Answers>;
  destination?: Destination;
}

/** Previews `csv` with the guessed mapping, and also returns the questions that it raised. */
export async function previewCsv(
  core: AppCore,
  csv: string,
  { answers, destination = { kind: 'new', name: 'Imported' }, ...options }: CsvImportOptions = {},
): Promise<ImportPreview & { questions: Question[] }> {
  const context = core.getOperationContext();
  const table = createTable(parseRows(csv));
  const mapping = guessMapping(table.columns);
  const { questions, answers: defaultAnswers } = createQuestionnaire(table, mapping, {
    fileName: 'list.csv',
    defaultCurrency: context.records.settings.defaultCurrency,
    today: getLocalDate(context.now),
  });
  const request = { table, mapping, destination, answers: { ...defaultAnswers, ...answers } };
  return { ...(await previewImport(context, request, options)), questions };
}
