import { createTextFields } from '@gatebook/domain/textFields';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import ActionButton from './ActionButton';
import ButtonRow from './ButtonRow';
import DialogFrame from './DialogFrame';
import FormTextField from './FormTextField';
import Notice from './Notice';
import { useValidatedForm } from './useValidatedForm';

const reasonSchema = z.object({ reason: createTextFields(z).reason });

/**
 * A dialog with a required `reason` field, visible while mounted. It renders an error that
 * `onSubmit` throws.
 *
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel
 * @param {boolean} [props.isDestructive]
 * @param {(reason: string) => Promise<unknown>} props.onSubmit
 * @param {() => void} props.onClose Called on Cancel, and after `onSubmit` succeeds.
 */
export default function ReasonDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onSubmit,
  onClose,
}) {
  const form = useValidatedForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason),
    onSuccess: () => onClose(),
  });

  return (
    <DialogFrame title={title} message={message} hasInput onClose={onClose}>
      <FormProvider {...form.methods}>
        <FormTextField name="reason" label="Reason" isRequired autoFocus />
      </FormProvider>
      {form.errorMessage && <Notice tone="red" text={form.errorMessage} />}
      <ButtonRow>
        <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </DialogFrame>
  );
}
