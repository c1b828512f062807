import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../ports/videoPlayer';

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

export function VideoPlayer({ uri, onError }: VideoPlayerProps): ReactElement {
    const player = useVideoPlayer(uri, (newPlayer) => {
        newPlayer.allowsExternalPlayback = false;
    });
    useEffect(() => player.play(), [player]);
    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') {
            onError();
        }
    });

    // Android's default surface does not follow the transforms of a swipe.
    return (
        <VideoView player={player} style={styles.video} surfaceType="textureView" nativeControls />
    );
}
