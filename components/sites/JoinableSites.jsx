import { useAdministeredSites } from './useAdministeredSites';
import { getCurrentUser } from '../../api/auth';
import { updateUser } from '../../api/users';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import { formatTimezone } from '../../utils/timezones';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';
import SectionTitle from '../common/SectionTitle';

async function addOwnMembership(client, siteId) {
  const { id, siteIds } = await getCurrentUser(client);
  await updateUser(client, id, { siteIds: [...siteIds, siteId], expectedValues: { siteIds } });
}

/** The sites of which an organisation admin is not a member. It renders nothing without any. */
export default function JoinableSites() {
  const { feedback } = useStores();
  const { joinableSites } = useAdministeredSites();
  const sendSiteRequest = useSiteWrite();

  const [joinSite] = useCommand(async (site) => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Join this site?',
      message: `You become an administrator of ${site.name}. Its audit log shows that you joined.`,
      confirmLabel: 'Join',
    });
    if (!isConfirmed) return;
    await sendSiteRequest((client) => addOwnMembership(client, site.id));
    feedback.showMessage(`You have joined ${site.name}`);
  });

  if (joinableSites.length === 0) return null;
  return (
    <>
      <SectionTitle title="Sites you can join" />
      {joinableSites.map((site) => (
        <RecordCard
          key={site.id}
          title={site.name}
          subtitle={formatTimezone(site.timezone)}
          leading={<IconCircle icon="enter-outline" tone="grey" />}
          onPress={() => joinSite(site)}
        />
      ))}
    </>
  );
}
