import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import FormTextField from '../common/FormTextField';

/** The reason for a supervisor's change to the hours of `userId`. */
export default function ReasonField({ userId }) {
  const { user } = useSession();
  return (
    <>
      <FormTextField name="reason" label="Reason" isRequired />
      <AppText variant="secondary">
        {userId === user.id
          ? 'These are your own hours, so the change goes to the review list.'
          : 'The audit log keeps this change, with your name and reason.'}
      </AppText>
    </>
  );
}
