// Words the line under Report Preview's title: "Watches · 1 page · 640 KB".

import { useWindowDimensions } from 'react-native';

import type { Report, ReportFile } from '../../core/reports/generateReport';
import { useFormatter } from '../../hooks/useAppCore';
import { joinDetails } from '../../utils/text';

/** The margins, buttons and gaps on both sides of the header's text. */
const HEADER_CONTROLS_WIDTH = 144;
const AVERAGE_CHARACTER_WIDTH = 6.5;

/** Omits a title that would push the page count and the size out of the single line. */
export function useReportSubtitle(
  report: Report | undefined,
  part: ReportFile | undefined,
): string | undefined {
  const { formatCount, formatByteCount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  if (!report || !part) return undefined;

  const fileFacts = joinDetails([
    formatCount(part.pageCount, 'page'),
    formatByteCount(part.byteCount),
  ]);
  const subtitle = joinDetails([report.title, fileFacts]);
  const subtitleWidth = subtitle.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  return subtitleWidth <= width - HEADER_CONTROLS_WIDTH ? subtitle : fileFacts;
}
