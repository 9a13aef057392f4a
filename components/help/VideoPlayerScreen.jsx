import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/storesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors } from '../../theme';
import EmptyState from '../common/EmptyState';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

const OFFLINE_STATE = { title: 'Videos need a connection', hint: 'It starts when you are online.' };
const ERROR_STATE = {
  title: 'This video could not be played',
  hint: 'If it keeps failing, ask an admin to check its link.',
};

export default function VideoPlayerScreen({ route }) {
  const { title, videoPath } = route.params.video;
  const { apiUrl, videoPlayer } = useServices();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState(isOnline ? 'loading' : 'offline');
  // The player can fail before the app detects that the connection is lost.
  if (status === 'error' && !isOnline) setStatus('offline');
  if (status === 'offline' && isOnline) setStatus('loading');

  return (
    <Screen title={title}>
      {status === 'error' || status === 'offline' ? (
        <ScrollContent>
          <EmptyState
            {...(isOnline ? ERROR_STATE : OFFLINE_STATE)}
            action={{ label: 'Try again', onPress: () => setStatus('loading') }}
          />
        </ScrollContent>
      ) : (
        <View style={styles.frame}>
          <videoPlayer.PlayerView
            uri={videoPath.startsWith('/') ? `${apiUrl}${videoPath}` : videoPath}
            onStatusChange={setStatus}
            style={styles.player}
          />
          {status === 'loading' && <LoadingState />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', backgroundColor: colors.text },
  player: { position: 'absolute', width: '100%', height: '100%' },
});
