import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PinEntry from './PinEntry';
import UserPicker from './UserPicker';
import { sizes, spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import ScrollContent from '../common/ScrollContent';

/**
 * Asks for one of `users` and that user's PIN, below `children`. A sole user is preselected.
 *
 * @param {import('../../api/schema').User[]} props.users
 * @param {(userId: string, pin: string) => Promise<void>} props.onSubmit
 */
export default function UserPinForm({ users, onSubmit, children }) {
  const scrollViewRef = useRef(null);
  const [selectedUserId, setSelectedUserId] = useState(users.length === 1 ? users[0].id : null);
  const user = users.find(({ id }) => id === selectedUserId);

  const selectUser = useCallback((userId) => {
    setSelectedUserId(userId);
    scrollViewRef.current.scrollToEnd();
  }, []);

  if (users.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          title="No PIN to choose from"
          hint="To set a PIN on this device, sign in with your password."
        />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent ref={scrollViewRef} isFullHeight>
      <View style={styles.heading}>{children}</View>
      <UserPicker users={users} selectedUserId={selectedUserId} onSelect={selectUser} />
      <PinEntry
        key={user?.id}
        prompt={user ? `${user.displayName}, enter your PIN` : 'Tap your name'}
        disabled={!user}
        onSubmit={(pin) => onSubmit(user.id, pin)}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxKeypadWidth,
    marginBottom: spacing.small,
  },
});
