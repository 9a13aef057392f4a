import { useNavigation } from '@react-navigation/native';

import { GROUP_BADGE } from './passText';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';

/** @param props.groups The result of useTodaysGroups. */
export default function TodaysGroups({ groups }) {
  const navigation = useNavigation();
  return groups.map(({ id, name, hostName, arrivalTime, onSiteCount, memberCount }) => (
    <RecordCard
      key={id}
      title={name}
      subtitle={joinParts(`Host: ${hostName}`, `${onSiteCount} of ${memberCount} in`)}
      badges={[GROUP_BADGE]}
      figure={arrivalTime}
      onPress={() => navigation.navigate('GroupChecklist', { groupName: name })}
    />
  ));
}
