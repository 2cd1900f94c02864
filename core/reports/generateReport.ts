// Generates a report's PDF files: lays out the pages, prepares the photos, then prints each part.

import type { PaywallReason, ReportRequest } from '../../constants/routes';
import type { FilePath, Files } from '../../services/files';
import { type Progress, throwIfAborted, yieldToEventLoop } from '../../utils/async';
import { type CalendarDate, getLocalDate } from '../../utils/calendarDates';
import { createFileName } from '../../utils/fileNames';
import type { AppCore } from '../appCore';
import { classifyWriteError } from '../storage/diskSpace';
import { attemptDeletion, REPORT_DIRECTORY } from '../storage/temporaryFiles';
import { assertAllowedByPlan } from '../subscription/limits';
import { createInventoryContent } from './inventoryReport';
import type { Block } from './layout/blocks';
import { renderDocument } from './layout/html';
import { type Page, paginateBlocks } from './layout/paginate';
import { getContentArea, getRegionalPaperSize, type Paper, PAPERS } from './layout/paper';
import { createLossContent } from './lossReport';
import { enqueuePrint } from './printQueue';
import { createProvenanceContent } from './provenanceReport';
import type { ReportContent, ReportContext } from './reportContent';
import {
  getImageKey,
  getImageShapes,
  type ImageFiles,
  prepareImage,
  readImages,
  replaceMissingImages,
} from './reportImages';
import { getReportCollection, type ReportOptions } from './reportOptions';
import { type MeasuredPage, measurePage, splitIntoParts } from './reportParts';

export interface ReportFile {
  path: FilePath;
  pageCount: number;
  byteCount: number;
}

export interface Report {
  title: string;
  directoryPath: FilePath;
  /** One file, or the numbered parts of a split report. */
  parts: ReportFile[];
  missingPhotoCount: number;
}

export interface ReportProgress extends Progress {
  /** What is counted: first the prepared photos, then the printed pages. */
  unit: 'photo' | 'page';
}

interface GenerationOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ReportProgress) => void;
}

interface Job extends GenerationOptions {
  core: AppCore;
  content: ReportContent;
  paper: Paper;
  today: CalendarDate;
  directoryPath: FilePath;
}

const PAYWALL_REASONS: Record<ReportRequest['kind'], PaywallReason> = {
  inventory: 'inventoryPdf',
  provenance: 'provenancePdf',
  loss: 'lossPdf',
};

/** The number of pages or photos processed between two yields to the event loop. */
const BATCH_SIZE = 25;

/** Resolves once every part is printed. After a failure or an abort, no file remains. */
export async function generateReport(
  core: AppCore,
  request: ReportRequest,
  options: ReportOptions,
  generationOptions: GenerationOptions = {},
): Promise<Report> {
  const { files, system } = core.services;
  // A preview that is restored at launch can start before the cached entitlement is read.
  await core.subscription.applyCache();
  const { records, now, isPlusActive } = core.getOperationContext();
  assertAllowedByPlan({ records, isPlusActive }, PAYWALL_REASONS[request.kind]);

  const paper = PAPERS[options.paperSize ?? getRegionalPaperSize(system.locale.regionCode)];
  const today = getLocalDate(now);
  const content = createContent(request, {
    records,
    formatter: core.formatter,
    options,
    policyNumber: getReportCollection(records, request)?.policyNumber ?? null,
    today,
    column: getContentArea(paper).column,
  });
  // A directory of its own keeps a new report from replacing a file that a share target is reading.
  const directoryPath: FilePath = `${REPORT_DIRECTORY}/${system.createId()}`;
  try {
    return await runJob({ ...generationOptions, core, content, paper, today, directoryPath });
  } catch (error) {
    const classifiedError = classifyWriteError(files, error);
    deleteReportFiles(files, directoryPath);
    throw classifiedError;
  }
}

export function deleteReportFiles(files: Files, directoryPath: FilePath): void {
  attemptDeletion(() => files.deleteDirectory(directoryPath));
}

function createContent(request: ReportRequest, context: ReportContext): ReportContent {
  switch (request.kind) {
    case 'inventory':
      return createInventoryContent(context, request.collectionId);
    case 'provenance':
      return createProvenanceContent(context, request.itemId);
    case 'loss':
      return createLossContent(context, request);
  }
}

async function runJob(job: Job): Promise<Report> {
  const { core, content, directoryPath, signal } = job;
  const { files } = core.services;
  const area = getContentArea(job.paper);
  const pages = await mapInBatches(
    paginateBlocks(getBlocks(content), area),
    signal,
    (page) => page,
  );

  const imageDirectoryPath: FilePath = `${directoryPath}/images`;
  const { imageFiles, missingPhotoCount } = await prepareImages(job, pages, imageDirectoryPath);
  const finishPage = (page: Page): MeasuredPage =>
    measurePage(replaceMissingImages(page, imageFiles), files, imageFiles);
  const summaryPages = Array.from(paginateBlocks(content.summaryBlocks, area), finishPage);
  const pagesByPart = splitIntoParts(await mapInBatches(pages, signal, finishPage), summaryPages);

  const parts = await printParts(job, pagesByPart, imageFiles);
  deleteReportFiles(files, imageDirectoryPath);
  return { title: content.title, directoryPath, parts, missingPhotoCount };
}

function* getBlocks({ summaryBlocks, bodyBlocks }: ReportContent): Generator<Block> {
  yield* summaryBlocks;
  yield* bodyBlocks;
}

/** Maps `inputs` in order, and lets touches and renders run between batches. */
async function mapInBatches<Input, Output>(
  inputs: Iterable<Input>,
  signal: AbortSignal | undefined,
  mapInput: (input: Input, index: number) => Output | Promise<Output>,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const input of inputs) {
    throwIfAborted(signal);
    outputs.push(await mapInput(input, outputs.length));
    if (outputs.length % BATCH_SIZE === 0) await yieldToEventLoop();
  }
  return outputs;
}

async function prepareImages(
  { core, signal, onProgress }: Job,
  pages: readonly Page[],
  outputDirectory: FilePath,
): Promise<{ imageFiles: ImageFiles; missingPhotoCount: number }> {
  const sources = getImageShapes(pages);
  const imageFiles = new Map<string, FilePath>();
  const missingPhotoPaths = new Set<FilePath>();
  await mapInBatches(sources, signal, async (source, index) => {
    onProgress?.({ unit: 'photo', completedCount: index, totalCount: sources.length });
    const imagePath = await prepareImage(core, source, `${outputDirectory}/${index}.jpg`);
    if (imagePath) imageFiles.set(getImageKey(source), imagePath);
    else missingPhotoPaths.add(source.photoPath);
  });
  return { imageFiles, missingPhotoCount: missingPhotoPaths.size };
}

async function printParts(
  job: Job,
  pagesByPart: readonly Page[][],
  imageFiles: ImageFiles,
): Promise<ReportFile[]> {
  const { core, content, paper, today, directoryPath, signal, onProgress } = job;
  const { files, printer } = core.services;
  const partCount = pagesByPart.length;
  const totalCount = pagesByPart.reduce((pageCount, pages) => pageCount + pages.length, 0);
  const parts: ReportFile[] = [];
  let completedCount = 0;

  for (const pages of pagesByPart) {
    onProgress?.({ unit: 'page', completedCount, totalCount });
    const partNumber = parts.length + 1;
    const partSuffix = partCount > 1 ? [`part-${partNumber}-of-${partCount}`] : [];
    const fileName = createFileName([...content.fileNameParts, today, ...partSuffix], 'pdf');
    const path: FilePath = `${directoryPath}/${fileName}`;
    const generationDateText = core.formatter.formatDate(today);
    const { label, title } = content;
    const frame = { label, title, generationDateText, partNumber, partCount };

    await enqueuePrint(
      printer,
      async () => {
        const getImageBase64 = await readImages(files, pages, imageFiles);
        const html = renderDocument(pages, frame, paper, getImageBase64);
        return { html, ...paper, outputPath: path };
      },
      signal,
    );
    throwIfAborted(signal);
    const byteCount = files.getByteCount(path);
    if (!byteCount) throw new Error(`Printer wrote no bytes to outputPath ${path}`);
    parts.push({ path, pageCount: pages.length, byteCount });
    completedCount += pages.length;
  }
  return parts;
}
