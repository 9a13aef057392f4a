import { canPinNote } from '@gatebook/domain/siteLog';
import { useController } from 'react-hook-form';

import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import CheckboxRow from '../common/CheckboxRow';
import FormTextField from '../common/FormTextField';
import Panel from '../common/Panel';

export default function NoteFields({ hint }) {
  const { user } = useSession();
  const { field } = useController({ name: 'isPinned' });

  return (
    <>
      <FormTextField name="text" label="Note" isRequired multiline autoFocus />
      <AppText variant="secondary">{hint}</AppText>
      {canPinNote(user) && (
        <Panel>
          <CheckboxRow
            label="Pin as a standing order"
            hint="Everyone is asked to acknowledge it."
            isChecked={field.value}
            onChange={field.onChange}
          />
        </Panel>
      )}
    </>
  );
}
