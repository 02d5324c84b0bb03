import { getExportDownload } from '../../api/reports';
import { useFileDownload } from '../sync/useFileDownload';

const EXPORT_TITLES = {
  share: 'Export visits',
  offline: 'Exporting needs a connection',
  failure: 'The export didn’t finish',
};

/** Returns `{ exportCsv, isExporting }` for the visits of `params`; `subjectName` names the file. */
export function useCsvExport(params, subjectName) {
  const download = getExportDownload(params, subjectName);
  const [exportCsv, isExporting] = useFileDownload(download, EXPORT_TITLES);
  return { exportCsv, isExporting };
}
