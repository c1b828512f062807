import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatShortDate } from '../../../domain/formatDate';
import type { Cluster } from '../../../domain/map/clusters';
import { ListRow } from '../../Common/ListRow';
import type { DistanceOrigin } from './describeSpot';
import { SheetHeader } from './MapSheet';
import { describeCluster } from './markers';
import type { Selection } from './selection';
import { SpotRow } from './SpotRow';
import { useStyles } from './style';

const MAX_ROW_COUNT = 50;

interface ClusterDetailsProps {
    cluster: Cluster;
    origin: DistanceOrigin;
    onSelect: (selection: Selection) => void;
    onClose: () => void;
}

/** Lists the items of a cluster that zooming would not separate. */
export function ClusterDetails({
    cluster,
    origin,
    onSelect,
    onClose,
}: ClusterDetailsProps): ReactElement {
    const styles = useStyles();
    const subtitle =
        cluster.items.length > MAX_ROW_COUNT
            ? `The first ${MAX_ROW_COUNT} are listed. The Hikes tab has them all.`
            : 'Choose one to see it on the map';
    return (
        <>
            <SheetHeader title={describeCluster(cluster)} subtitle={subtitle} onClose={onClose} />
            <View style={styles.sheetRows}>
                {cluster.items
                    .slice(0, MAX_ROW_COUNT)
                    .map((item) =>
                        item.type === 'place' ? (
                            <SpotRow
                                key={item.place.id}
                                spot={item.place}
                                origin={origin}
                                onPress={() => onSelect(item)}
                            />
                        ) : (
                            <ListRow
                                key={item.route.hikeId}
                                icon="hiking"
                                title={item.route.title}
                                subtitle={formatShortDate(item.route.startAt)}
                                trailing={null}
                                onPress={() => onSelect(item)}
                            />
                        ),
                    )}
            </View>
        </>
    );
}
