import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { usePermission } from '../../hooks/usePermission';

/**
 * Renders `children` once `permission` is granted, and a link to the system settings if it is
 * denied.
 *
 * @param {'camera' | 'location'} props.permission
 * @param {string} props.title Shown when the permission is denied.
 * @param {string} props.hint
 * @param {string} [props.screenTitle] Set it when `children` is a Screen: the fallback then renders
 *   in a Screen with this title.
 */
export default function PermissionGate({ permission, title, hint, screenTitle, children }) {
  const status = usePermission(permission);
  const [openSettings] = useCommand(useServices().permissions.openSettings);

  if (status === 'granted') return children;

  const action = { label: 'Open settings', onPress: openSettings };
  const content =
    status === 'unknown' ? (
      <LoadingState />
    ) : (
      <ScrollContent>
        <EmptyState title={title} hint={hint} action={action} />
      </ScrollContent>
    );
  return screenTitle ? <Screen title={screenTitle}>{content}</Screen> : content;
}
