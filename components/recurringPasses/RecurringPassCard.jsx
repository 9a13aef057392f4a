import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';

import { describeValidity, getPassBadge } from './passText';
import { ListContext } from '../../contexts/listDetailContexts';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';

const TYPE_BADGE = { label: 'Multi-day pass', tone: 'violet' };

/** @param {boolean} [props.showsType] For a list that also has visits. */
export default function RecurringPassCard({ pass, showsType = false }) {
  const navigation = useNavigation();
  const { selectedRoute } = useContext(ListContext);
  const siteTime = useSiteTime();
  return (
    <RecordCard
      title={pass.visitor.fullName}
      subtitle={joinParts(`Host: ${pass.hostName}`, describeValidity(pass, siteTime))}
      badges={[...(showsType ? [TYPE_BADGE] : []), getPassBadge(pass, siteTime.today)]}
      isSelected={pass.id === selectedRoute?.params?.passId}
      onPress={() => navigation.navigate('RecurringPassDetail', { passId: pass.id })}
    />
  );
}
