import { useMemo } from 'react';

import { formatDeviceUsers, getDeviceStateBadge, getQueueBadges } from './deviceLabels';
import { createDeviceListQuery } from '../../caching/deviceQueries';
import { useStores } from '../../contexts/storesContext';
import { useQuery } from '../../hooks/useQuery';
import { useSession, useViewedSite } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { formatSiteNames } from '../staff/staffLabels';

const EMPTY_STATE = {
  title: 'No devices yet',
  hint: 'A phone or tablet appears here soon after someone signs in on it.',
};

/** Lists the devices of all the user's sites, or of the site that it was opened for. */
export default function DevicesScreen({ navigation }) {
  const currentDeviceId = useStores().deviceIdentity.getDeviceId();
  const { site, sites } = useSession();
  const { today, getDate, formatDate, formatTime } = useSiteTime();
  const query = useMemo(() => createDeviceListQuery(site), [site]);
  const result = useQuery(query, { isPolled: true });
  const viewedSite = useViewedSite();
  const items = result.items.filter(
    ({ siteIds }) => !viewedSite || siteIds.includes(viewedSite.id)
  );

  function renderDevice(device) {
    const contactDate = getDate(device.lastContactAt);
    return (
      <RecordCard
        title={device.name}
        subtitle={joinParts(
          sites.length > 1 && formatSiteNames(device.siteIds, sites),
          formatDeviceUsers(device) || 'Nobody signed in'
        )}
        badges={[getDeviceStateBadge(device, currentDeviceId), ...getQueueBadges(device)].filter(
          Boolean
        )}
        figure={contactDate === today ? formatTime(device.lastContactAt) : formatDate(contactDate)}
        figureCaption="last contact"
        onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      />
    );
  }

  return (
    <Screen title="Devices">
      <RecordList
        result={{ ...result, items }}
        emptyState={EMPTY_STATE}
        renderRecord={renderDevice}
      />
    </Screen>
  );
}
