import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import Panel from '../common/Panel';
import PanelRow from '../common/PanelRow';

/** The form's `siteIds`, with a checkbox for each of the admin's sites. Other IDs are kept. */
export default function SiteMembershipField() {
  const { sites } = useSession();
  const { field, fieldState } = useController({ name: 'siteIds' });

  function renderCheckbox(site) {
    const isChecked = field.value.includes(site.id);
    const otherSiteIds = field.value.filter((siteId) => siteId !== site.id);
    return (
      <PanelRow
        key={site.id}
        role="checkbox"
        label={site.name}
        aria-checked={isChecked}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            color={isChecked ? colors.primary : colors.muted}
          />
        }
        onPress={() =>
          field.onChange(isChecked ? otherSiteIds : [...otherSiteIds, site.id].sort())
        }>
        <AppText>{site.name}</AppText>
      </PanelRow>
    );
  }

  return (
    <View>
      <Panel>{sites.map(renderCheckbox)}</Panel>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
