import NoteFields from './NoteFields';
import { getNoteFormValues, noteFormSchema } from './noteForm';
import { deleteNote, updateNote } from '../../api/siteLog';
import { siteNoteCollection } from '../../caching/siteLogQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useServerWrite } from '../../hooks/useServerWrite';
import FormScreen from '../common/FormScreen';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const FIELD_VIEWS = { text: { label: 'Note' }, isPinned: { label: 'Standing order' } };

export default function EditSiteNoteScreen({ route }) {
  const note = useLiveRecord(siteNoteCollection, route.params.note);
  const { saveRecord, deleteRecord } = useServerWrite();
  const { id } = note;

  const form = useEditForm({
    schema: noteFormSchema,
    record: note,
    fieldViews: FIELD_VIEWS,
    getFormValues: getNoteFormValues,
    onSave: (edit) => saveRecord(siteNoteCollection, (client) => updateNote(client, id, edit)),
    onSuccess: useSuccessHandler('Note saved'),
  });

  const deletion = {
    recordName: 'note',
    confirmationMessage: 'It leaves the site log. The audit log keeps its text.',
    onDelete: () => deleteRecord(siteNoteCollection, id, (client) => deleteNote(client, id)),
  };

  return (
    <FormScreen title="Edit note" form={form} submitLabel="Save note" deletion={deletion}>
      <NoteFields hint="If you change the text, everyone is asked to read it again." />
    </FormScreen>
  );
}
