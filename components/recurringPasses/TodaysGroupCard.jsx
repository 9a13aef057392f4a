import { useNavigation } from '@react-navigation/native';

import { GROUP_BADGE } from './passText';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';

/** @param props.group An item of useTodaysGroups. */
export default function TodaysGroupCard({ group }) {
  const navigation = useNavigation();
  const { name, hostName, arrivalTime, onSiteCount, memberCount } = group;
  return (
    <RecordCard
      title={name}
      subtitle={joinParts(`Host: ${hostName}`, `${onSiteCount} of ${memberCount} in`)}
      badges={[GROUP_BADGE]}
      figure={arrivalTime}
      onPress={() => navigation.navigate('GroupChecklist', { groupName: name })}
    />
  );
}
