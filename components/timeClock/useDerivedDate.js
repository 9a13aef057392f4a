import { useEffect } from 'react';

/** Sets the form's field `dateName` to `date`, unless that is null or the user has chosen one. */
export function useDerivedDate({ getFieldState, setValue }, dateName, date) {
  useEffect(() => {
    if (date && !getFieldState(dateName).isTouched) setValue(dateName, date);
  }, [date, dateName, getFieldState, setValue]);
}
