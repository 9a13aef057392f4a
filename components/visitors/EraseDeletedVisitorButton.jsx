import { ERASED_NAME } from '@gatebook/domain/erasure';
import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import { useVisitorErasure } from './useVisitorErasure';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';

/** Erases the visitor that `auditEntry` deleted, since a deleted visitor has no detail screen. */
export default function EraseDeletedVisitorButton({ auditEntry }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const visitor = { id: auditEntry.recordId, fullName: auditEntry.oldValues.fullName };
  const [eraseVisitor] = useCommand(useVisitorErasure(visitor, navigation.goBack));

  if (!hasRole(user, 'admin') || visitor.fullName === ERASED_NAME) return null;
  return <ActionButton label="Erase visitor" variant="destructive" onPress={eraseVisitor} />;
}
