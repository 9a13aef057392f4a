import { useMemo } from 'react';

import { createVideosQuery } from '../../caching/videoQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

export function useVideos() {
  const { site } = useSession();
  return useQuery(useMemo(() => createVideosQuery(site), [site]));
}
