import { IMPORT_SIZE_MESSAGE } from '@gatebook/domain/imports';
import { MAX_IMPORT_BYTES } from '@gatebook/domain/limits';
import { useEffect, useState } from 'react';

import { useColumnChoices } from './useColumnChoices';
import { importFile } from '../../api/imports';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { UserFacingError } from '../../utils/errors';

function getMapping({ result, error }) {
  return (result ?? error)?.mapping;
}

/**
 * Previews a file with a dry run, which sets `result` or `error`, and then imports it. `options`
 * are the user's answers so far, such as `columns` and `dateOrder`.
 */
export function useFileImport(kindName) {
  const { documentPicker } = useServices();
  const { sync } = useStores();
  const { site } = useSession();
  const { sendRequest, sendReadRequest } = useServerWrite();
  const { loadChoice, saveChoice } = useColumnChoices(kindName);
  const [state, setState] = useState({});
  const { file, options, error } = state;
  // The steps share one useCommand, which makes them mutually exclusive.
  const [runStep, isBusy] = useCommand((step) => step());

  useEffect(() => () => file?.releaseFile(), [file]);

  function createUploadRequest({ uploadPart }, parts) {
    return (client) => importFile(client, kindName, uploadPart, { siteId: site.id, ...parts });
  }

  /** Resolves with the next state. */
  async function fetchPreview(pickedFile, newOptions) {
    const preview = { file: pickedFile, options: newOptions };
    try {
      if (pickedFile.size > MAX_IMPORT_BYTES) {
        throw new UserFacingError(IMPORT_SIZE_MESSAGE, { field: 'file' });
      }
      const request = createUploadRequest(pickedFile, { ...newOptions, dryRun: true });
      return { ...preview, result: await sendReadRequest(request) };
    } catch (previewError) {
      return { ...preview, error: previewError };
    }
  }

  /** Only the server reads the file, so a stored choice for its headers needs a second request. */
  async function previewFile(pickedFile, newOptions) {
    setState({ file: pickedFile });
    const preview = await fetchPreview(pickedFile, newOptions);
    const mapping = getMapping(preview);
    const choice = mapping && !newOptions.columns && (await loadChoice(mapping));
    setState(choice ? await fetchPreview(pickedFile, { ...newOptions, ...choice }) : preview);
  }

  async function pickFile() {
    const pickedFile = await documentPicker.pickFile();
    if (pickedFile) await previewFile(pickedFile, {});
  }

  /** Rejects when the choice is incomplete or was not checked, so that its form stays open. */
  async function applyColumnChoice(choice) {
    const preview = await fetchPreview(file, { ...options, ...choice });
    if (preview.error && preview.error.field !== 'dateOrder') throw preview.error;
    await saveChoice(getMapping(state), choice);
    setState(preview);
  }

  async function saveRecords() {
    const result = await sendRequest(createUploadRequest(file, options));
    setState({ file, options, result, isSaved: true });
    sync.syncWithServer();
  }

  return {
    ...state,
    mapping: getMapping(state),
    isChoosingColumns: Boolean(state.isChoosingColumns || error?.mapping),
    isBusy,
    pickFile: () => runStep(pickFile),
    reloadPreview: (answers) => runStep(() => previewFile(file, { ...options, ...answers })),
    selectSheet: (sheetName) => runStep(() => previewFile(file, { sheetName })),
    openColumnForm: () => runStep(() => setState({ ...state, isChoosingColumns: true })),
    closeColumnForm: () => setState(error ? {} : { ...state, isChoosingColumns: false }),
    applyColumnChoice,
    saveRecords: () => runStep(saveRecords),
    clearFile: () => setState({}),
  };
}
