import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useToast } from './useToast';
import { useWorkspace } from './useWorkspace';
import { DownloadError } from '../utils/downloadError';
import { writeWorkbook, XLSX_MIME_TYPE } from '../utils/workbook';

// exceljs blocks the JavaScript thread, so the progress must be drawn before it starts.
const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Shares a data set as an .xlsx file: call `start(dataSet, { from, to, storeId })` and render an ExportProgressSheet.
 * `progress` is null, or `{ stage, rowCount?, fraction? }` during an export. A failure is shown as a toast.
 */
export function useExport() {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { device, session } = useServices();
  const { showError, showFailure } = useToast();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareWrittenFile({ fileName, rowCount, sheets }, signal) {
    setProgress({ stage: 'writing', rowCount });
    await waitForPaint();
    const bytes = await writeWorkbook(sheets);
    if (!signal.aborted) {
      setProgress({ stage: 'ready', rowCount });
      await device.sharing.shareBytes({ fileName, mimeType: XLSX_MIME_TYPE, bytes });
    }
  }

  async function shareServerFile({ fileName, rowCount }, url, signal) {
    setProgress({ stage: 'writing', rowCount });
    await device.sharing.shareDownload({
      url,
      headers: { Authorization: `Bearer ${session.store.getState().token}` },
      fileName,
      mimeType: XLSX_MIME_TYPE,
      signal,
      onProgress: (fraction) =>
        !signal.aborted && setProgress({ stage: fraction < 1 ? 'downloading' : 'ready', rowCount, fraction }),
    });
  }

  async function shareDataSet(dataSet, params, signal) {
    setProgress({ stage: 'collecting' });
    const result = await api.getExport(dataSet, params);
    if (signal.aborted) {
      return;
    }
    if (result.rowCount === 0) {
      showFailure(t('export.empty'));
    } else if (result.sheets) {
      await shareWrittenFile(result, signal);
    } else {
      await shareServerFile(result, api.getExportFileUrl(dataSet, params), signal);
    }
  }

  function stop() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  async function start(dataSet, params) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      await shareDataSet(dataSet, params, signal);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (error instanceof DownloadError) {
        showFailure(t('export.downloadFailed'));
      } else {
        showError(error);
      }
    }
    // After a cancellation, the controller may belong to a newer export.
    if (!signal.aborted) {
      stop();
    }
  }

  return { start, stop, progress };
}
