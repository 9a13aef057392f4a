import { useMemo } from 'react';

import { createVideosQuery } from '../../caching/videoQueries';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';

export function useVideos() {
  const { site } = useSession();
  return useQuery(useMemo(() => createVideosQuery(site), [site]));
}
