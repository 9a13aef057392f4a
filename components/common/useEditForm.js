import { applyFields, listChangedPaths, pickFields } from '@gatebook/domain/edits';
import { useEffect, useEffectEvent, useState } from 'react';

import { listFieldGroups } from './fieldViews';
import { useEditSender } from './useEditSender';
import { useSeenRecord } from './useSeenRecord';
import { useValidatedForm } from './useValidatedForm';

/** Adds both versions of the record, and the field `groups` to choose, to an error's `conflict`. */
function describeConflict({ currentValues, ...change }, seenRecord, ownFields, fieldViews) {
  const ownRecord = applyFields(seenRecord, ownFields);
  const unseenValues = pickFields(currentValues, listChangedPaths(seenRecord, currentValues));
  return {
    ...change,
    ownRecord,
    savedRecord: applyFields(seenRecord, currentValues),
    groups: listFieldGroups(fieldViews, listChangedPaths(ownRecord, unseenValues)),
  };
}

/**
 * useValidatedForm for a record that other people can change too. Untouched inputs follow `record`.
 * It submits only the changed fields, and FormScreen lets the user resolve an `edit_conflict`.
 *
 * @param {object} [options.record] Its current version.
 * @param {object} [options.initialRecord] The version that the edit starts from, if it is older.
 * @param {(record: object) => object} options.getFormValues
 * @param {(values: object) => object} [options.getFields] Converts the schema's output to the
 *   record's fields.
 * @param {Record<string, import('./fieldViews').FieldView>} [options.fieldViews] By field path.
 * @param {(values: object, seenRecord: object) => unknown} [options.confirmSubmit]
 * @param {(edit: object, values: object, details: {confirmation, seenRecord}) => Promise<unknown>}
 *   options.onSave `edit` has `expectedValues`.
 * @param {(fields: object) => Promise<unknown>} [options.onCreate] Called instead when `record` has
 *   no `id`. `onSave` follows it if the record was created by a request whose response was lost.
 * @param {import('../../offline/queueStore').PendingAction} [options.correctedAction] A rejected
 *   action whose `payload.body` is an edit of `initialRecord`.
 */
export function useEditForm({
  record,
  initialRecord = record ?? {},
  getFormValues,
  getFields = (values) => values,
  fieldViews = {},
  confirmSubmit,
  onSave,
  onCreate,
  correctedAction,
  ...formOptions
}) {
  const { expectedValues = {}, ...rejectedChanges } = correctedAction?.payload.body ?? {};
  const seenRecord = applyFields(initialRecord, expectedValues);
  const [defaultValues] = useState(
    () => formOptions.defaultValues ?? getFormValues(applyFields(seenRecord, rejectedChanges))
  );
  const [conflict, setConflict] = useState(() => {
    const storedConflict = correctedAction?.lastError?.conflict;
    if (!storedConflict) return null;
    const queuedConflict = { ...storedConflict, wasQueued: true };
    return describeConflict(queuedConflict, seenRecord, rejectedChanges, fieldViews);
  });

  const form = useValidatedForm({
    ...formOptions,
    defaultValues,
    confirmSubmit: confirmSubmit && ((values) => confirmSubmit(values, seen.getSeenRecord())),
    onSubmit: submitValues,
    onConflict: showConflict,
  });
  const seen = useSeenRecord(form.methods, {
    seenRecord,
    defaultValues,
    getFormValues,
    fieldViews,
  });
  // An action that its user moved to "Not sent" may have been committed.
  const mayBeCommitted = correctedAction && !correctedAction.lastError?.conflict;
  const sendFields = useEditSender(seen, fieldViews, mayBeCommitted ? [rejectedChanges] : []);

  function followRecord(currentRecord) {
    // An open conflict holds the seen values from which its choices were made.
    if (!conflict) seen.followFields(currentRecord);
  }

  const handleRecordChange = useEffectEvent(() => followRecord(record));
  useEffect(() => {
    if (record?.id) handleRecordChange();
  }, [record]);

  function submitValues(values, confirmation) {
    return sendFields(getFields(values), {
      sendCreate: record?.id ? undefined : onCreate,
      sendEdit: (edit) => onSave(edit, values, { confirmation, seenRecord: seen.getSeenRecord() }),
    });
  }

  function showConflict(newConflict, submittedValues) {
    // Untouched inputs have taken the values of `newConflict` since the submission.
    const { data: values = submittedValues } = formOptions.schema.safeParse(
      form.methods.getValues()
    );
    setConflict(describeConflict(newConflict, seen.getSeenRecord(), getFields(values), fieldViews));
  }

  /** @param {object[]} ownGroups Those of `conflict.groups` that keep the user's values. */
  function resolveConflict(ownGroups) {
    for (const group of conflict.groups) {
      const savedFields = pickFields(conflict.savedRecord, group.paths);
      if (ownGroups.includes(group)) {
        seen.markFieldsSeen(savedFields);
      } else {
        // showFields replaces only the inputs that differ from the seen record.
        seen.markFieldsSeen(pickFields(conflict.ownRecord, group.paths));
        seen.showFields(savedFields);
      }
    }
    setConflict(null);
    return form.submitForm();
  }

  return {
    ...form,
    getSeenRecord: seen.getSeenRecord,
    followRecord,
    conflict: conflict && {
      ...conflict,
      onResolve: resolveConflict,
      onClose: () => setConflict(null),
    },
  };
}
