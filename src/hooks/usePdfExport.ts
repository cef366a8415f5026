import { useCalculator } from './useCalculator';
import { useExclusiveTask } from './useExclusiveTask';
import { useHistory } from './useHistory';
import { useResultGuard } from './useResultGuard';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { createReport } from '../domain/report/createReport';

export function usePdfExport(): { exportPdf: () => void; isExporting: boolean } {
  const { pdfExporter } = useServices();
  const { draft, evaluation } = useCalculator();
  const { records } = useHistory();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();

  async function shareReport(): Promise<void> {
    const recordTitle = records.find((record) => record.id === draft.recordId)?.title;
    try {
      await pdfExporter.sharePdf(createReport(evaluation, recordTitle, new Date()));
    } catch {
      showToast({ message: 'Couldn’t export the PDF. Try again.' });
    }
  }

  const exportPdf = useResultGuard(() => runTask(shareReport));
  return { exportPdf, isExporting: isRunning };
}
