import { useMemo } from 'react';

import DeviceMenu from './DeviceMenu';
import { formatDeviceUsers, getDeviceStateBadge } from './deviceLabels';
import { createDeviceQuery } from '../../caching/deviceQueries';
import { useStores } from '../../contexts/storesContext';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { formatCount } from '../../utils/text';
import DetailPanel from '../common/DetailPanel';
import Notice from '../common/Notice';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import { formatSiteNames } from '../staff/staffLabels';

export default function DeviceDetailScreen({ route }) {
  const { deviceId } = route.params;
  const currentDeviceId = useStores().deviceIdentity.getDeviceId();
  const { site, sites } = useSession();
  const { formatTimestamp } = useSiteTime();
  const query = useMemo(() => createDeviceQuery(site, deviceId), [site, deviceId]);
  const result = useQuery(query, { isPolled: true });

  return (
    <Screen title="Device">
      <RecordLoader result={result} recordName="device">
        {(device) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <RecordHeading
              title={device.name}
              badge={getDeviceStateBadge(device, currentDeviceId)}
            />
            {device.rejectedCount > 0 && (
              <Notice text="Some changes were not sent. Open Pending changes on the device to resolve them." />
            )}
            <DetailPanel
              rows={{
                'Signed in': formatDeviceUsers(device) || 'Nobody',
                Sites: formatSiteNames(device.siteIds, sites),
                'App version': device.appVersion,
                'Last contact': formatTimestamp(device.lastContactAt),
                'Waiting to send': formatCount(device.unsentCount, 'change'),
                'Not sent': formatCount(device.rejectedCount, 'change'),
              }}
            />
            <DeviceMenu device={device} />
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}
