import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import ScrollContent from './ScrollContent';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import { usePermission } from '../../stores/usePermission';

/**
 * Renders its children once a device permission is granted, and otherwise a link to the settings.
 *
 * @param {'camera' | 'location'} props.permission
 * @param {string} props.title Shown when the permission is denied.
 * @param {string} props.hint
 */
export default function PermissionGate({ permission, title, hint, children }) {
  const status = usePermission(permission);
  const [openSettings] = useCommand(useServices().permissions.openSettings);

  if (status === 'granted') return children;
  if (status === 'unknown') return <LoadingState />;
  return (
    <ScrollContent>
      <EmptyState
        title={title}
        hint={hint}
        action={{ label: 'Open settings', onPress: openSettings }}
      />
    </ScrollContent>
  );
}
