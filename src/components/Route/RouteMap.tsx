import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import type { Coordinate } from '../../domain/geo';
import { formatMediaCluster } from '../../domain/insights/formatInsights';
import { buildRouteMarkers } from '../../domain/insights/markers';
import { findDistanceAlongTrack } from '../../domain/insights/projection';
import type { RouteInsights } from '../../domain/insights/routeInsights';
import { getMetersPerPoint } from '../../domain/map/mercator';
import { clusterMediaOnMap } from '../../domain/mediaCluster';
import type { MapMarker, MapViewProps } from '../../ports/mapView';
import { useAdapters } from '../../providers/AdaptersContext';
import { useThumbnailUris } from '../../store/media.store';
import { useUnits } from '../../store/settings.store';
import { JournalMap } from '../Map/JournalMap';
import type { RouteCursor } from './routeCursor';

/** In points. It is well above a marker's size, so that photos leave the route visible. */
const PHOTO_CLUSTER_RADIUS = 96;
/** Per zoom level. Rounding keeps the markers as they are while the map is only panned. */
const ZOOM_STEP_COUNT = 4;

interface RouteMapProps extends Pick<MapViewProps, 'isInteractive' | 'insets' | 'mapType'> {
    insights: RouteInsights;
    cursor: RouteCursor;
    /** Called for a tap that misses the route and its markers. */
    onBackgroundPress?: () => void;
}

export function RouteMap({
    insights,
    cursor,
    onBackgroundPress,
    ...mapProps
}: RouteMapProps): ReactElement {
    const { hike, track, line, mediaPositions } = insights;
    const units = useUnits();
    const navigation = useNavigation();
    const { haptics } = useAdapters();
    const [zoom, setZoom] = useState<number | null>(null);
    const metersPerPoint = zoom === null ? 0 : getMetersPerPoint(track.lats[0], zoom);

    const clusters = useMemo(
        () =>
            metersPerPoint > 0
                ? clusterMediaOnMap(mediaPositions, PHOTO_CLUSTER_RADIUS * metersPerPoint)
                : [],
        [mediaPositions, metersPerPoint],
    );
    const thumbnailUris = useThumbnailUris(clusters.map((cluster) => cluster.media));
    const lines = useMemo(() => [{ id: hike.id, segments: line.segments }], [hike.id, line]);
    const markers = useMemo(() => {
        const photoMarkers = clusters.map((cluster, index): MapMarker => ({
            id: cluster.media.id,
            coordinate: cluster.coordinate,
            appearance: {
                type: 'photo',
                thumbnailUri: thumbnailUris?.[index] ?? null,
                count: cluster.mediaCount,
            },
            accessibilityLabel: formatMediaCluster(cluster, units),
        }));
        return buildRouteMarkers(insights, photoMarkers, units, metersPerPoint);
    }, [clusters, thumbnailUris, insights, units, metersPerPoint]);

    function handlePress(coordinate: Coordinate, toleranceM: number): void {
        const distanceM = findDistanceAlongTrack(track, coordinate, toleranceM);
        if (distanceM === null) {
            onBackgroundPress?.();
        } else {
            haptics.playSelection();
            cursor.moveTo(distanceM);
        }
    }

    function handleMarkerPress(markerId: string): void {
        if (clusters.some(({ media }) => media.id === markerId)) {
            navigation.navigate('MediaViewer', { hikeId: hike.id, mediaId: markerId });
        } else {
            navigation.navigate('PlaceDetail', { placeId: markerId });
        }
    }

    return (
        <JournalMap
            {...mapProps}
            accessibilityLabel={`Route map of ${hike.title}`}
            focusBounds={line.bounds}
            lines={lines}
            markers={markers}
            cursor={cursor.coordinate}
            onPress={handlePress}
            onMarkerPress={handleMarkerPress}
            onViewportChange={(viewport) =>
                setZoom(Math.round(viewport.zoom * ZOOM_STEP_COUNT) / ZOOM_STEP_COUNT)
            }
        />
    );
}
