import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';

/**
 * Offers to replace the temporary passwords of an earlier import, whose response can be lost.
 *
 * @param {object} props.fileImport The result of useFileImport.
 */
export default function PasswordResetOffer({ fileImport }) {
  const { result, isSaved, reloadPreview } = fileImport;
  const accountCount = result.rows.filter((row) => row.account?.canResetPassword).length;
  // A new preview would replace the passwords on the screen.
  const showsPasswords = isSaved && result.newCount > 0;
  if (accountCount === 0 || showsPasswords) return null;

  return (
    <Card>
      <AppText variant="title">Missing the temporary passwords?</AppText>
      <AppText variant="secondary">
        {formatCount(accountCount, 'person you added has', 'people you added have')} not signed in
        yet. New passwords replace the earlier ones.
      </AppText>
      <ActionButton
        label="Replace passwords"
        icon="key-outline"
        variant="secondary"
        onPress={() => reloadPreview({ resetPasswords: true })}
      />
    </Card>
  );
}
