import { useController, useWatch } from 'react-hook-form';

import CheckboxRow from '../common/CheckboxRow';
import Panel from '../common/Panel';

/** The form's `isOrganisationAdmin`. It is hidden unless the form's `role` is admin. */
export default function OrganisationAdminField() {
  const { field } = useController({ name: 'isOrganisationAdmin' });
  const role = useWatch({ name: 'role' });
  if (role !== 'admin') return null;

  return (
    <Panel>
      <CheckboxRow
        label="Organisation admin"
        hint="Manages every account and can join every site"
        isChecked={field.value}
        onChange={field.onChange}
      />
    </Panel>
  );
}
