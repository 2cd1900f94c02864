// A printer that writes the HTML it receives in place of a PDF.

import type { Printer, PrintRequest } from '../../services/printer';
import type { FakeFiles } from './fakeFiles';

export interface FakePrinter extends Printer {
  behavior: 'succeed' | 'fail' | 'hang';
  lastRequest: PrintRequest | undefined;
}

export function createFakePrinter(files: FakeFiles): FakePrinter {
  const printer: FakePrinter = {
    behavior: 'succeed',
    lastRequest: undefined,
    async printToFile(request) {
      printer.lastRequest = request;
      if (printer.behavior === 'hang') await new Promise(() => {});
      if (printer.behavior === 'fail') throw new Error('Printer behavior is fail');
      files.writeText(request.outputPath, request.html);
    },
  };
  return printer;
}
