import NoteFields from './NoteFields';
import { getNoteFormValues, noteFormSchema } from './noteForm';
import { useRecordId } from '../../hooks/useRecordId';
import { buildCreateNoteAction } from '../../offline/siteLogActions';
import DraftNotice from '../common/DraftNotice';
import FormScreen from '../common/FormScreen';
import { useDraftForm } from '../common/useDraftForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

export default function NewSiteNoteScreen() {
  const form = useDraftForm({
    formKey: 'siteNote',
    label: 'note',
    context: { noteId: useRecordId() },
    schema: noteFormSchema,
    defaultValues: getNoteFormValues({}),
    getFormValues: getNoteFormValues,
    buildAction: ({ values, context }) => buildCreateNoteAction(context.noteId, values),
    onSuccess: useSuccessHandler('Note added'),
  });

  return (
    <FormScreen title="New note" form={form} submitLabel="Add note">
      <DraftNotice form={form} />
      <NoteFields hint="Everyone at this site can read it, with your name and the time." />
    </FormScreen>
  );
}
