import {
  applyFields,
  getFieldValue,
  isSameValue,
  listChangedPaths,
  listFieldPaths,
  pickFields,
  setFieldValue,
} from '@gatebook/domain/edits';
import { useRef } from 'react';

import { getFieldGroup } from './fieldViews';

/** Returns the name and value of each input, such as `['vehicle.plate', 'WW 77']`. */
function listInputs(formValues, namePrefix = '') {
  return Object.entries(formValues).flatMap(([key, value]) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? listInputs(value, `${namePrefix}${key}.`)
      : [[namePrefix + key, value]]
  );
}

/**
 * The part of useEditForm that holds the seen record: the record as the form's user has seen it.
 * An edited field has the value that was on the screen when the user first changed it.
 *
 * @param methods The result of react-hook-form's useForm.
 */
export function useSeenRecord(methods, { seenRecord, defaultValues, getFormValues, fieldViews }) {
  const recordRef = useRef(seenRecord);
  const defaultValuesRef = useRef(defaultValues);

  /** The inputs that would show another value if the seen record had `fields`. */
  function listAffectedInputs(fields) {
    const seenValues = getFormValues(recordRef.current);
    return listInputs(getFormValues(applyFields(recordRef.current, fields))).filter(
      ([name, value]) => !isSameValue(value, getFieldValue(seenValues, name))
    );
  }

  function isUntouched(inputName) {
    const seenValue = getFieldValue(getFormValues(recordRef.current), inputName);
    return isSameValue(methods.getValues(inputName), seenValue);
  }

  function markFieldsSeen(fields) {
    recordRef.current = applyFields(recordRef.current, fields);
  }

  function showFields(fields) {
    const inputs = listAffectedInputs(fields);
    markFieldsSeen(fields);
    for (const [name, value] of inputs) {
      defaultValuesRef.current = setFieldValue(defaultValuesRef.current, name, value);
      methods.resetDefaultValues(defaultValuesRef.current);
      methods.setValue(name, value, { shouldDirty: true });
      methods.clearErrors(name);
    }
  }

  /** Shows the values of `fields` that replace nothing of the user's, and returns those. */
  function followFields(fields) {
    const changedPaths = listChangedPaths(recordRef.current, fields);

    function canFollowField(path) {
      const { mainPath, paths, isUnit } = getFieldGroup(fieldViews, path);
      const groupPaths = isUnit && !changedPaths.includes(mainPath) ? [mainPath] : paths;
      const linkedNames = groupPaths.filter((groupPath) => groupPath !== path);
      const ownNames = listAffectedInputs(pickFields(fields, [path])).map(([name]) => name);
      return [...ownNames, ...linkedNames].every(isUntouched);
    }

    const followedFields = pickFields(fields, changedPaths.filter(canFollowField));
    showFields(followedFields);
    return followedFields;
  }

  /** Compares inputs, which can show less than their fields hold: a time has no seconds. */
  function listEditedPaths(fields) {
    return listFieldPaths(fields).filter(
      (path) => listAffectedInputs(pickFields(fields, [path])).length > 0
    );
  }

  return {
    getSeenRecord: () => recordRef.current,
    markFieldsSeen,
    showFields,
    followFields,
    listEditedPaths,
  };
}
