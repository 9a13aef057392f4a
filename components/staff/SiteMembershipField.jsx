import { useController } from 'react-hook-form';
import { View } from 'react-native';

import CheckboxRow from '../common/CheckboxRow';
import FieldError from '../common/FieldError';
import Panel from '../common/Panel';

/** The form's `siteIds`, with a checkbox for each of `sites`. Other IDs are kept. */
export default function SiteMembershipField({ sites }) {
  const { field, fieldState } = useController({ name: 'siteIds' });

  function setMembership(siteId, isMember) {
    const otherSiteIds = field.value.filter((id) => id !== siteId);
    field.onChange(isMember ? [...otherSiteIds, siteId].sort() : otherSiteIds);
  }

  return (
    <View>
      <Panel>
        {sites.map(({ id, name }) => (
          <CheckboxRow
            key={id}
            label={name}
            isChecked={field.value.includes(id)}
            onChange={(isChecked) => setMembership(id, isChecked)}
          />
        ))}
      </Panel>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
