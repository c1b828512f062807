import type { ReactElement } from 'react';

import type { HikeOverview } from '../../domain/hike';
import type { Media } from '../../domain/media';
import { useThumbnailUri } from '../../store/media.store';
import { Ridgelines } from '../Common/Ridgelines';
import { Thumbnail } from '../Media/Thumbnail';
import { RouteCover } from './RouteCover';

interface HikeCoverProps {
    overview: HikeOverview;
}

function FallbackCover({ overview: { hike, outline } }: HikeCoverProps): ReactElement {
    if (outline) {
        return <RouteCover outline={outline} />;
    }
    return <Ridgelines seed={new Date(hike.startAt).getUTCDate()} />;
}

function PhotoCover({ cover, overview }: HikeCoverProps & { cover: Media }): ReactElement {
    const uri = useThumbnailUri(cover, 'large');
    return uri === null ? (
        <FallbackCover overview={overview} />
    ) : (
        <Thumbnail testID="photo-cover" uri={uri} />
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
