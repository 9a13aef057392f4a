import { IMPORT_SIZE_MESSAGE } from '@gatebook/domain/bookingImport';
import { MAX_IMPORT_BYTES } from '@gatebook/domain/limits';
import { useEffect, useState } from 'react';

import { importBookings } from '../../api/bookingImport';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { UserFacingError } from '../../utils/errors';

/** Previews a file with a dry run, which sets `result` or `error`, and then imports it. */
export function useBookingImport() {
  const { documentPicker } = useServices();
  const { sync } = useStores();
  const { site } = useSession();
  const { sendRequest, sendReadRequest } = useServerWrite();
  const [state, setState] = useState({});
  const { file, result } = state;
  // The steps share one useCommand, which makes them mutually exclusive.
  const [runStep, isBusy] = useCommand((step) => step());

  useEffect(() => () => file?.releaseFile(), [file]);

  function uploadFile({ uploadPart }, options) {
    const sendUpload = options.dryRun ? sendReadRequest : sendRequest;
    return sendUpload((client) =>
      importBookings(client, uploadPart, { siteId: site.id, ...options })
    );
  }

  async function previewFile(pickedFile, dateOrder) {
    setState({ file: pickedFile });
    try {
      if (pickedFile.size > MAX_IMPORT_BYTES) {
        throw new UserFacingError(IMPORT_SIZE_MESSAGE, { field: 'file' });
      }
      setState({
        file: pickedFile,
        result: await uploadFile(pickedFile, { dateOrder, dryRun: true }),
      });
    } catch (error) {
      setState({ file: pickedFile, error });
    }
  }

  async function pickFile() {
    const pickedFile = await documentPicker.pickFile();
    if (pickedFile) await previewFile(pickedFile);
  }

  async function saveBookings() {
    const savedResult = await uploadFile(file, { dateOrder: result.dateOrder, dryRun: false });
    setState({ file, result: savedResult, isSaved: true });
    sync.syncWithServer();
  }

  return {
    ...state,
    isBusy,
    pickFile: () => runStep(pickFile),
    reloadPreview: (dateOrder) => runStep(() => previewFile(file, dateOrder)),
    saveBookings: () => runStep(saveBookings),
  };
}
