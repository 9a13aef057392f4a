import {
  applyFields,
  buildEdit,
  listChangedPaths,
  listFieldPaths,
  pickFields,
} from '@gatebook/domain/edits';
import { useRef } from 'react';

import { listFieldGroups } from './fieldViews';

/**
 * The part of useEditForm that turns a form's `fields` into requests. A request that got no
 * response may have been committed, so the next one corrects it.
 *
 * @param seen The result of useSeenRecord.
 * @param {object[]} earlierFieldSets Those of such requests from before the form was opened.
 */
export function useEditSender(seen, fieldViews, earlierFieldSets) {
  const unansweredFieldSetsRef = useRef(earlierFieldSets);

  function buildFormEdit(fields) {
    const editedPaths = [
      ...seen.listEditedPaths(fields),
      ...unansweredFieldSetsRef.current.flatMap((sent) =>
        listChangedPaths(applyFields(fields, sent), fields)
      ),
    ];
    const paths = listFieldGroups(fieldViews, editedPaths).flatMap((group) => group.paths);
    return buildEdit(seen.getSeenRecord(), fields, paths);
  }

  /** The `currentValues` that an unanswered request of this form had. */
  function pickOwnValues(currentValues) {
    const isOwnValue = (path) =>
      unansweredFieldSetsRef.current.some(
        (sent) =>
          listFieldPaths(sent).includes(path) &&
          !listChangedPaths(sent, currentValues).includes(path)
      );
    return pickFields(currentValues, listFieldPaths(currentValues).filter(isOwnValue));
  }

  /** Sends the edit a second time when its conflict leaves the user nothing to choose. */
  async function updateRecord(fields, sendEdit) {
    try {
      return await sendEdit(buildFormEdit(fields));
    } catch (error) {
      if (!error.conflict) throw error;
      const { currentValues } = error.conflict;
      seen.markFieldsSeen(pickOwnValues(currentValues));
      const mergedFields = applyFields(fields, seen.followFields(currentValues));
      if (listChangedPaths(seen.getSeenRecord(), currentValues).length > 0) throw error;
      return sendEdit(buildFormEdit(mergedFields));
    }
  }

  async function createRecord(fields, sendCreate, sendEdit) {
    const mayExist = unansweredFieldSetsRef.current.length > 0;
    if (!mayExist) seen.markFieldsSeen(fields);
    try {
      return await sendCreate(fields);
    } catch (createError) {
      // The existing record violates any unique constraint, and not only that of its ID.
      if (!mayExist || createError.status !== 409) throw createError;
      return updateRecord(fields, sendEdit).catch((updateError) => {
        throw updateError.status === 404 ? createError : updateError;
      });
    }
  }

  /** Without `sendCreate`, the record exists. */
  return async function sendFields(fields, { sendCreate, sendEdit }) {
    try {
      if (sendCreate) return await createRecord(fields, sendCreate, sendEdit);
      return await updateRecord(fields, sendEdit);
    } catch (error) {
      if (error.isServerUnavailable) unansweredFieldSetsRef.current.push(fields);
      throw error;
    }
  };
}
