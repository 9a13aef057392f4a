import {
  buildEdit,
  getFieldValue,
  isSameValue,
  listChangedPaths,
  listFieldPaths,
  setFieldValue,
} from '@gatebook/domain/edits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useValidatedForm } from './useValidatedForm';

/** Returns the name and value of each input, such as `['vehicle.plate', 'WW 77']`. */
function listInputs(formValues, namePrefix = '') {
  return Object.entries(formValues).flatMap(([key, value]) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? listInputs(value, `${namePrefix}${key}.`)
      : [[namePrefix + key, value]]
  );
}

function applyFields(record, fields) {
  return listFieldPaths(fields).reduce(
    (result, path) => setFieldValue(result, path, getFieldValue(fields, path)),
    record
  );
}

/**
 * useValidatedForm for a record that other people can change too. Untouched inputs follow `record`.
 * It submits only the changed fields, and FormScreen lets the user resolve an `edit_conflict`.
 *
 * @param {object} [options.record] Its current version. Without an `id`, the form creates a record.
 * @param {(record: object) => object} options.getFormValues
 * @param {(values: object) => object} [options.getFields] Converts the schema's output to the
 *   record's fields.
 * @param {(edit: object, values: object, confirmation: unknown) => Promise<unknown>} options.onSave
 *   `edit` has `expectedValues`. For a new record it has all the fields instead.
 * @param {Record<string, {label: string, format?: Function}>} [options.fieldViews] How a conflict
 *   shows each field, by path. `format(value, record)` returns text.
 * @param {import('../../offline/queueStore').PendingAction} [options.correctedAction] A rejected
 *   action whose `payload.body` is an edit of `record`.
 */
export function useEditForm({
  record,
  getFormValues,
  getFields = (values) => values,
  onSave,
  fieldViews,
  correctedAction,
  ...formOptions
}) {
  const { expectedValues = {}, ...rejectedChanges } = correctedAction?.payload.body ?? {};
  // Each field has the value that was on the screen when the user first changed it.
  const seenRecordRef = useRef(applyFields(record, expectedValues));
  const [conflict, setConflict] = useState(() => {
    const storedConflict = correctedAction?.lastError?.conflict;
    return storedConflict && { ...storedConflict, edit: rejectedChanges, wasQueued: true };
  });
  const [defaultValues] = useState(() => getFormValues(applyFields(record, rejectedChanges)));
  const form = useValidatedForm({ ...formOptions, defaultValues, onSubmit: submitEdit });

  /** The inputs that would show another value if the field at `path` had that of `fields`. */
  function listAffectedInputs(path, fields) {
    const seenRecord = seenRecordRef.current;
    const seenValues = getFormValues(seenRecord);
    const newValues = getFormValues(setFieldValue(seenRecord, path, getFieldValue(fields, path)));
    return listInputs(newValues)
      .map(([name, newValue]) => ({ name, newValue, seenValue: getFieldValue(seenValues, name) }))
      .filter(({ newValue, seenValue }) => !isSameValue(newValue, seenValue));
  }

  function markFieldSeen(path, fields) {
    seenRecordRef.current = setFieldValue(seenRecordRef.current, path, getFieldValue(fields, path));
  }

  function showField(path, fields) {
    for (const { name, newValue } of listAffectedInputs(path, fields)) {
      form.methods.setValue(name, newValue);
      form.methods.resetField(name, { defaultValue: newValue });
    }
    markFieldSeen(path, fields);
  }

  const followRecord = useEffectEvent(() => {
    const isUntouched = ({ name, seenValue }) =>
      isSameValue(form.methods.getValues(name), seenValue);
    for (const path of listChangedPaths(seenRecordRef.current, record)) {
      if (listAffectedInputs(path, record).every(isUntouched)) showField(path, record);
    }
  });

  useEffect(() => {
    if (record?.id) followRecord();
  }, [record]);

  async function submitEdit(values, confirmation) {
    const fields = getFields(values);
    if (!record?.id) return onSave(fields, values, confirmation);

    // An input can show less than its field holds, such as a time without its seconds.
    const changedPaths = listFieldPaths(fields).filter(
      (path) => listAffectedInputs(path, fields).length > 0
    );
    const edit = buildEdit(seenRecordRef.current, fields, changedPaths);
    try {
      return await onSave(edit, values, confirmation);
    } catch (error) {
      if (error.conflict) setConflict({ ...error.conflict, edit });
      throw error;
    }
  }

  /** @param {string[]} ownPaths The fields that keep the user's value. */
  function resolveConflict(ownPaths) {
    const { currentValues, edit } = conflict;
    for (const path of listFieldPaths(currentValues)) {
      if (ownPaths.includes(path)) {
        markFieldSeen(path, currentValues);
      } else {
        markFieldSeen(path, edit);
        showField(path, currentValues);
      }
    }
    setConflict(null);
    return form.submitForm();
  }

  return {
    ...form,
    conflict: conflict && {
      ...conflict,
      record,
      fieldViews,
      onResolve: resolveConflict,
      onClose: () => setConflict(null),
    },
  };
}
