import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../stores/useSession';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import Panel from '../common/Panel';
import TouchTarget from '../common/TouchTarget';

/** The form's `siteIds`, with a checkbox for each of the admin's sites. Other IDs are kept. */
export default function SiteMembershipField() {
  const { sites } = useSession();
  const { field, fieldState } = useController({ name: 'siteIds' });

  function renderCheckbox(site) {
    const isChecked = field.value.includes(site.id);
    const otherSiteIds = field.value.filter((siteId) => siteId !== site.id);
    return (
      <TouchTarget
        key={site.id}
        role="checkbox"
        label={site.name}
        aria-checked={isChecked}
        onPress={() => field.onChange(isChecked ? otherSiteIds : [...otherSiteIds, site.id].sort())}
        style={styles.row}>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? colors.primary : colors.muted}
        />
        <AppText style={styles.name}>{site.name}</AppText>
      </TouchTarget>
    );
  }

  return (
    <View>
      <Panel>{sites.map(renderCheckbox)}</Panel>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  name: { flex: 1 },
});
