import { getDistanceM } from './geo';
import type { MediaPosition } from './mediaPosition';

/** The first position of a group. Its `media` is the marker's picture and opens in the viewer. */
export interface MediaCluster extends MediaPosition {
    mediaCount: number;
}

function clusterPositions(
    positions: MediaPosition[],
    isClose: (cluster: MediaPosition, position: MediaPosition) => boolean,
): MediaCluster[] {
    const clusters: MediaCluster[] = [];
    for (const position of positions) {
        const cluster = clusters.find((candidate) => isClose(candidate, position));
        if (cluster) {
            cluster.mediaCount++;
        } else {
            clusters.push({ ...position, mediaCount: 1 });
        }
    }
    return clusters;
}

/** No two clusters are within `radiusM` of each other on the ground. */
export function clusterMediaOnMap(positions: MediaPosition[], radiusM: number): MediaCluster[] {
    return clusterPositions(
        positions,
        (cluster, position) => getDistanceM(cluster.coordinate, position.coordinate) <= radiusM,
    );
}

/** No two clusters are within `radiusM` of each other along the route. */
export function clusterMediaOnProfile(positions: MediaPosition[], radiusM: number): MediaCluster[] {
    return clusterPositions(
        positions,
        (cluster, position) => Math.abs(cluster.distanceM - position.distanceM) <= radiusM,
    );
}
