import { useEffect, useRef, useState } from 'react';

import { downloadReport } from '../../api/reports';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { ignoreError } from '../../utils/async';
import { getErrorMessage } from '../../utils/errors';

const IDLE_STATE = { status: 'idle' };

/**
 * Downloads the report of `request` and opens the share sheet. Unmounting aborts the download.
 *
 * `state.status` is idle, downloading (with `byteCount`), ready (with `byteCount` and `shareFile`)
 * or failed (with `message`). `state.fileName` names the file, since `request` can change during a
 * download.
 *
 * @param {import('../../api/reports').ReportRequest} request
 */
export function useReportExport(request) {
  const { downloads } = useServices();
  const { credentials, session } = useStores();
  const { user } = useSession();
  const abortControllerRef = useRef(null);
  const [state, setState] = useState(IDLE_STATE);
  const requestKey = JSON.stringify(request);
  const [previousRequestKey, setPreviousRequestKey] = useState(requestKey);

  useEffect(() => () => abortControllerRef.current?.abort(), []);
  // Releases a report when its state is replaced, and on unmount.
  useEffect(() => state.releaseFile, [state.releaseFile]);

  if (requestKey !== previousRequestKey) {
    setPreviousRequestKey(requestKey);
    if (state.status !== 'downloading') setState(IDLE_STATE);
  }

  const [exportReport] = useCommand(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { fileName } = request;
    setState({ status: 'downloading', fileName, byteCount: 0 });
    try {
      const report = await downloadReport(session.getClient(), request, {
        downloads,
        token: credentials.getToken(user.id),
        signal,
        onProgress: (byteCount) => setState((current) => ({ ...current, byteCount })),
      });
      setState(signal.aborted ? IDLE_STATE : { ...report, fileName, status: 'ready' });
      if (signal.aborted) report.releaseFile();
      else await report.shareFile();
    } catch (error) {
      const message = getErrorMessage(error);
      setState(signal.aborted ? IDLE_STATE : { status: 'failed', message });
      // The download bypasses the API client, so a request through that client ends the session.
      if (error.status === 401) session.refreshSession().catch(ignoreError);
    }
  });

  return { state, exportReport, cancelExport: () => abortControllerRef.current.abort() };
}
