import { normalizeSearchText } from '@gatebook/domain/search';
import { useCallback, useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getVehicleFormValues } from './visitFormValues';

export const NAME_FIELD = 'visitor.fullName';
export const PHONE_FIELD = 'visitor.phone';

export function isSameName(firstVisitor, secondVisitor) {
  return normalizeSearchText(firstVisitor.fullName) === normalizeSearchText(secondVisitor.fullName);
}

/** Returns `[fieldName, value]` for each non-empty value of a visitor and its `lastVisit`. */
function listTextValues({ phone, email, company, lastVisit }) {
  return Object.entries({
    [PHONE_FIELD]: phone,
    'visitor.email': email,
    'visitor.company': company,
    hostName: lastVisit?.hostName,
    purpose: lastVisit?.purpose,
    destination: lastVisit?.destination,
  }).filter(([, value]) => value);
}

/**
 * Links the enclosing form to an existing visitor. `selectVisitor` prefills the blank fields. A
 * change of NAME_FIELD clears `visitor.id` and the prefilled values, so that they are not saved for
 * another visitor.
 *
 * `editedField` is the name of the field that the user last typed in.
 */
export function useReturningVisitor() {
  const { getValues, setValue, clearErrors, subscribe } = useFormContext();
  const [editedField, setEditedField] = useState(null);
  const [selection, setSelection] = useState(null);

  function selectVisitor(visitor) {
    const isFillable = (name) => name === editedField || getValues(name).trim() === '';
    const textValues = listTextValues(visitor).filter(([name]) => isFillable(name));
    const vehicle = isFillable('vehicle.plate') ? visitor.lastVisit?.vehicle : null;

    setValue('visitor.id', visitor.id);
    setValue('selectedVisitor', visitor);
    setValue(NAME_FIELD, visitor.fullName);
    for (const [name, value] of textValues) setValue(name, value);
    if (vehicle) setValue('vehicle', getVehicleFormValues(vehicle));
    clearErrors();
    setSelection({ visitor, textValues, vehicle });
    Keyboard.dismiss();
  }

  const clearSelection = useCallback(() => {
    setValue('visitor.id', undefined);
    setValue('selectedVisitor', undefined);
    for (const [name, value] of selection.textValues) {
      if (getValues(name) === value) setValue(name, '');
    }
    if (getValues('vehicle.plate') === selection.vehicle?.plate) {
      setValue('vehicle', getVehicleFormValues(null));
    }
    setSelection(null);
  }, [getValues, setValue, selection]);

  useEffect(() => {
    function handleValuesChange({ type, name, values }) {
      // setValue emits no `type`.
      if (type !== 'change') return;
      setEditedField(name);
      if (selection && !isSameName(selection.visitor, values.visitor)) clearSelection();
    }
    return subscribe({ formState: { values: true }, callback: handleValuesChange });
  }, [subscribe, selection, clearSelection]);

  return { editedField, selectedVisitor: selection?.visitor, selectVisitor, clearSelection };
}
