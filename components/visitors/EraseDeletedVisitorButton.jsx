import { ERASED_NAME } from '@gatebook/domain/erasure';
import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';

/** Erases the visitor that `auditEntry` deleted, since a deleted visitor has no detail screen. */
export default function EraseDeletedVisitorButton({ auditEntry }) {
  const navigation = useNavigation();
  const { user } = useSession();
  if (!hasRole(user, 'admin')) return null;
  // The entry of a deleted site has no values.
  const { fullName = ERASED_NAME } = auditEntry.oldValues;
  if (fullName === ERASED_NAME) return null;

  // The audit entry's screen is replaced, because its parameters hold the values to erase.
  const openErasure = () => navigation.replace('EraseVisitor', { visitorId: auditEntry.recordId });
  return <ActionButton label="Erase visitor" variant="destructive" onPress={openErasure} />;
}
