import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HikeOverview } from '../../domain/hike';
import { Ridgelines } from '../Common/Ridgelines';
import { RouteThumbnail } from './RouteThumbnail';
import { useStyles } from './style';

/** Fills its parent with the route thumbnail, or else the placeholder. */
export function HikeCover({
    overview: { hike, outline },
}: {
    overview: HikeOverview;
}): ReactElement {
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
