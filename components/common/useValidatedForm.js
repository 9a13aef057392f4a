import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../utils/errors';

/**
 * Returns the `form` of a FormScreen. `submitForm` validates with `schema`, then calls
 * `confirmSubmit`, `onSubmit` and `onSuccess` in that order. It ignores concurrent calls, and sets
 * a thrown error on the field `error.field`, or else on `errorMessage`.
 *
 * @param {import('zod').ZodType} options.schema
 * @param {object} options.defaultValues
 * @param {(values: object) => unknown} [options.confirmSubmit] A falsy result cancels. May be async.
 * @param {(values: object, confirmation: unknown) => Promise<unknown>} options.onSubmit Receives the
 *   schema's output and the result of `confirmSubmit`.
 * @param {(result: unknown, values: object) => void} [options.onSuccess] Navigates away from the
 *   form.
 * @param {(conflict: object, values: object) => void} [options.onConflict] Handles an error that has
 *   a `conflict`, which then is not shown.
 */
export function useValidatedForm({
  schema,
  defaultValues,
  confirmSubmit,
  onSubmit,
  onSuccess,
  onConflict,
}) {
  const methods = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, submitCount, errors } = methods.formState;
  // A ref, because both presses of a double tap can arrive before the next render.
  const statusRef = useRef('editing');
  const [closing, setClosing] = useState(null);

  useEffect(() => {
    closing?.leaveScreen();
  }, [closing]);

  /** Calls `leaveScreen` after the render that disables FormScreen's usePreventRemove. */
  function closeForm(leaveScreen) {
    statusRef.current = 'closed';
    setClosing({ leaveScreen });
  }

  function showError(error) {
    const fieldValue = error.field ? methods.getValues(error.field) : undefined;
    const hasInput = typeof fieldValue === 'string' || Array.isArray(fieldValue);
    methods.setError(
      hasInput ? error.field : 'root',
      { message: getErrorMessage(error) },
      { shouldFocus: true }
    );
  }

  async function submitValues(values) {
    try {
      const confirmation = confirmSubmit && (await confirmSubmit(values));
      if (confirmSubmit && !confirmation) return;
      const result = await onSubmit(values, confirmation);
      closeForm(() => onSuccess?.(result, values));
    } catch (error) {
      if (error.conflict && onConflict) onConflict(error.conflict, values);
      else showError(error);
    }
  }

  async function submitForm() {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'submitting';
    await methods.handleSubmit(submitValues)();
    if (statusRef.current === 'submitting') statusRef.current = 'editing';
  }

  return {
    methods,
    submitForm,
    closeForm,
    submitCount,
    isSubmitting: isSubmitting && !closing,
    hasUnsavedChanges: isDirty && !closing,
    errorMessage: errors.root?.message,
  };
}
