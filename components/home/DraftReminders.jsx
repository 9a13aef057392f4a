import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** A card that opens each of the user's drafts, also one whose record is closed or deleted. */
export default function DraftReminders() {
  const navigation = useNavigation();
  const { formDrafts } = useStores();
  const { formatTimestamp } = useSiteTime();
  const [drafts, setDrafts] = useState([]);

  useFocusEffect(useCallback(() => setDrafts(formDrafts.listResumableDrafts()), [formDrafts]));

  return drafts.map(({ id, label, route, updatedAt }) => (
    <RecordCard
      key={id}
      title={`Your ${label} draft was kept`}
      subtitle={`${formatTimestamp(updatedAt)} · Finish or discard it`}
      leading={<IconCircle icon="document-text-outline" tone="amber" />}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  ));
}
