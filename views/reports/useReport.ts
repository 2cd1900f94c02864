// Generates a report whenever its options change, and deletes its files once they are not needed.

import { useCallback, useEffect, useRef, useState } from 'react';

import type { ReportRequest } from '../../constants/routes';
import {
  deleteReportFiles,
  generateReport,
  type Report,
  type ReportProgress,
} from '../../core/reports/generateReport';
import { getReportCollection, REPORT_OPTIONS_PREFERENCE } from '../../core/reports/reportOptions';
import { useAppCore } from '../../hooks/useAppCore';
import { usePreference } from '../../hooks/usePreference';
import { useRecords } from '../../hooks/useRecords';
import { useShareFile } from '../../hooks/useShareFile';
import { useTask } from '../../hooks/useTask';
import type { FilePath } from '../../services/files';

export interface ReportGeneration {
  report: Report | undefined;
  error: Error | undefined;
  progress: ReportProgress | undefined;
  startGeneration: () => void;
  sharePart: (path: FilePath) => void;
  handleViewError: () => void;
}

export function useReport(request: ReportRequest): ReportGeneration {
  const core = useAppCore();
  const shareFile = useShareFile();
  const [options] = usePreference(REPORT_OPTIONS_PREFERENCE);
  const policyNumber = getReportCollection(useRecords(), request)?.policyNumber;
  const [progress, setProgress] = useState<ReportProgress>();
  const [unviewableReport, setUnviewableReport] = useState<Report>();
  const sharedReportRef = useRef<Report>(undefined);

  const { state, startTask } = useTask<Report>((_input, { signal }) => {
    setProgress(undefined);
    return generateReport(core, request, options, { signal, onProgress: setProgress });
  });
  const startGeneration = useCallback(() => startTask(), [startTask]);
  useEffect(startGeneration, [startGeneration, request, options, policyNumber]);

  const report = state.status === 'succeeded' ? state.result : undefined;
  useEffect(() => {
    if (!report) return;
    return () => {
      // A share target may read the file long after the sheet closes, so it stays until next launch.
      if (sharedReportRef.current === report) return;
      deleteReportFiles(core.services.files, report.directoryPath);
    };
  }, [core, report]);

  const isUnviewable = report !== undefined && report === unviewableReport;
  const taskError = state.status === 'failed' ? state.error : undefined;
  return {
    report: isUnviewable ? undefined : report,
    error: isUnviewable ? new Error(`PdfView failed in ${report.directoryPath}`) : taskError,
    progress,
    startGeneration,
    sharePart(path) {
      sharedReportRef.current = report;
      void shareFile(path, 'pdf');
    },
    handleViewError: () => setUnviewableReport(report),
  };
}
