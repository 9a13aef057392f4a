import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { compareAscending } from '../../utils/comparators';
import { getFirstName, getInitials } from '../../utils/text';
import AppText from '../common/AppText';
import TouchTarget from '../common/TouchTarget';

const compareByName = compareAscending((user) => user.displayName.toLowerCase());

/** The first name, the full name or the email: the first that no other of `users` has. */
function getUniqueName(user, users) {
  const otherNames = users.filter(({ id }) => id !== user.id).map((other) => other.displayName);
  const firstName = getFirstName(user.displayName);
  if (!otherNames.map(getFirstName).includes(firstName)) return firstName;
  return otherNames.includes(user.displayName) ? user.email : user.displayName;
}

/**
 * @param {import('../../api/schema').User[]} props.users
 * @param {string} [props.selectedUserId]
 * @param {(userId: string) => void} props.onSelect
 */
export default function UserPicker({ users, selectedUserId, onSelect }) {
  function renderUser(user) {
    const isSelected = user.id === selectedUserId;
    const name = getUniqueName(user, users);
    return (
      <TouchTarget
        key={user.id}
        role="radio"
        label={name}
        aria-checked={isSelected}
        onPress={() => onSelect(user.id)}
        style={styles.user}>
        <View style={[styles.avatar, isSelected && styles.selectedAvatar]}>
          <AppText
            variant="section"
            color={isSelected ? colors.onPrimary : colors.primary}
            allowFontScaling={false}>
            {getInitials(user.displayName)}
          </AppText>
        </View>
        <AppText variant="label" numberOfLines={3} style={styles.name}>
          {name}
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <View role="radiogroup" style={styles.users}>
      {[...users].sort(compareByName).map(renderUser)}
    </View>
  );
}

const styles = StyleSheet.create({
  users: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.small },
  user: { alignItems: 'center', justifyContent: 'flex-start', width: 82, gap: spacing.small },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  selectedAvatar: { backgroundColor: colors.primary },
  name: { maxWidth: '100%', textAlign: 'center' },
});
