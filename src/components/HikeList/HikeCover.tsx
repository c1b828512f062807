import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HikeOverview } from '../../domain/hike';
import type { Media } from '../../domain/media';
import { useThumbnailUri } from '../../store/media.store';
import { Ridgelines } from '../Common/Ridgelines';
import { Thumbnail } from '../Media/Thumbnail';
import { RouteThumbnail } from './RouteThumbnail';
import { useStyles } from './style';

interface HikeCoverProps {
    overview: HikeOverview;
}

function FallbackCover({ overview: { hike, outline } }: HikeCoverProps): ReactElement {
    const styles = useStyles();
    if (outline) {
        return (
            <View testID="route-cover" style={styles.routeCover}>
                <RouteThumbnail outline={outline} width={240} height={140} />
            </View>
        );
    }
    return <Ridgelines seed={new Date(hike.startAt).getUTCDate()} />;
}

function PhotoCover({ cover, overview }: HikeCoverProps & { cover: Media }): ReactElement {
    const uri = useThumbnailUri(cover, 'large');
    // A video's poster frame is drawn as a photo, because tapping the cover does not play it.
    return uri === null ? (
        <FallbackCover overview={overview} />
    ) : (
        <Thumbnail testID="photo-cover" uri={uri} type="photo" />
    );
}

/** Fills its parent with the cover photo, else the route thumbnail, else the placeholder. */
export function HikeCover({ overview }: HikeCoverProps): ReactElement {
    return overview.cover ? (
        <PhotoCover cover={overview.cover} overview={overview} />
    ) : (
        <FallbackCover overview={overview} />
    );
}
