import { getPlateSearchText, normalizeSearchText } from '@gatebook/domain/search';
import { useCallback, useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getVehicleFormValues } from './visitFormValues';
import { isSamePhoneNumber } from '../../utils/phoneNumbers';

export const NAME_FIELD = 'visitor.fullName';
export const PHONE_FIELD = 'visitor.phone';
export const PLATE_FIELD = 'vehicle.plate';

const MIN_PHONE_DIGIT_COUNT = 7;

export function hasSameFullName(firstVisitor, secondVisitor) {
  return normalizeSearchText(firstVisitor.fullName) === normalizeSearchText(secondVisitor.fullName);
}

/** False for digits that were typed to look someone up: a few, or a part of `storedPhone`. */
function isNewPhone(typedPhone, storedPhone) {
  const digits = normalizeSearchText(typedPhone);
  if (digits.length < MIN_PHONE_DIGIT_COUNT) return false;
  const isStoredPart = normalizeSearchText(storedPhone).includes(digits.replace(/^0+/, ''));
  return !isStoredPart && !isSamePhoneNumber(typedPhone, storedPhone);
}

/** Returns `[fieldName, value]` for each text value of a visitor and its `lastVisit`. */
function listTextValues({ phone, email, company, lastVisit }) {
  return Object.entries({
    [PHONE_FIELD]: phone,
    'visitor.email': email,
    'visitor.company': company,
    hostName: lastVisit?.hostName,
    purpose: lastVisit?.purpose,
    destination: lastVisit?.destination,
  }).map(([name, value]) => [name, value ?? '']);
}

/** Returns `formValues` with `visitor` selected, as the default values of a form. */
export function addSelectedVisitor(formValues, visitor) {
  return {
    ...formValues,
    visitor: { ...formValues.visitor, id: visitor.id },
    selectedVisitor: visitor,
    prefill: { textValues: listTextValues(visitor), plate: formValues.vehicle.plate },
  };
}

/** Returns `selectVisitor(visitor)`, which links the enclosing form to them and fills its blanks. */
export function useVisitorSelector() {
  const { getValues, setValue, clearErrors } = useFormContext();

  function isFillable([name, value]) {
    return name === PHONE_FIELD
      ? !isNewPhone(getValues(name), value)
      : getValues(name).trim() === '';
  }

  return function selectVisitor(visitor) {
    const textValues = listTextValues(visitor).filter(isFillable);
    const lastVehicle = visitor.lastVisit?.vehicle;
    const hasTypedPlate = getPlateSearchText(lastVehicle).includes(
      getPlateSearchText(getValues('vehicle'))
    );
    const vehicle = hasTypedPlate ? lastVehicle : null;

    setValue('visitor.id', visitor.id);
    setValue(NAME_FIELD, visitor.fullName);
    for (const [name, value] of textValues) setValue(name, value);
    if (vehicle) setValue('vehicle', getVehicleFormValues(vehicle));
    setValue('prefill', { textValues, plate: vehicle?.plate });
    setValue('selectedVisitor', visitor);
    clearErrors();
    Keyboard.dismiss();
  };
}

/**
 * The visitor whom the enclosing form is linked to. A change of NAME_FIELD clears `visitor.id` and
 * the prefilled values, so that they are not saved for another visitor.
 */
export function useSelectedVisitor() {
  const { getValues, setValue, subscribe } = useFormContext();
  const selectedVisitor = useWatch({ name: 'selectedVisitor' });

  const clearSelection = useCallback(() => {
    const { textValues = [], plate } = getValues('prefill') ?? {};
    setValue('visitor.id', '');
    setValue('selectedVisitor', null);
    for (const [name, value] of textValues) {
      if (getValues(name) === value) setValue(name, '');
    }
    if (getValues('hostName') === '') setValue('hostId', null);
    if (getValues(PLATE_FIELD) === plate) setValue('vehicle', getVehicleFormValues(null));
  }, [getValues, setValue]);

  useEffect(() => {
    function handleValuesChange({ type, values }) {
      // setValue emits no `type`.
      if (type !== 'change' || !values.selectedVisitor) return;
      if (!hasSameFullName(values.selectedVisitor, values.visitor)) clearSelection();
    }
    return subscribe({ formState: { values: true }, callback: handleValuesChange });
  }, [subscribe, clearSelection]);

  return { selectedVisitor, clearSelection };
}

/** Whether `fieldName` is the field that the user last typed in, since the last submission. */
export function useIsEditedField(fieldName, isInitiallyEdited) {
  const { subscribe } = useFormContext();
  const [isEdited, setIsEdited] = useState(isInitiallyEdited);

  useEffect(() => {
    function handleFormChange({ type, name, isSubmitting }) {
      if (isSubmitting) setIsEdited(false);
      else if (type === 'change') setIsEdited(name === fieldName);
    }
    return subscribe({
      formState: { values: true, isSubmitting: true },
      callback: handleFormChange,
    });
  }, [subscribe, fieldName]);

  return isEdited;
}
