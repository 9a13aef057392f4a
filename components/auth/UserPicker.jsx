import { StyleSheet, View } from 'react-native';

import UserOption from './UserOption';
import { spacing } from '../../theme';
import { compareAscending } from '../../utils/comparators';
import { getFirstName } from '../../utils/text';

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
  return (
    <View role="radiogroup" style={styles.users}>
      {[...users].sort(compareByName).map((user) => (
        <UserOption
          key={user.id}
          user={user}
          name={getUniqueName(user, users)}
          isSelected={user.id === selectedUserId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  users: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.small },
});
