import countBy from 'lodash/countBy';

import { formatCount } from '../../../domain/format';
import type { Coordinate } from '../../../domain/geo';
import type { Cluster } from '../../../domain/map/clusters';
import type { MapLine, MapMarker } from '../../../domain/map/types';
import { getSpotKey, PLACE_KIND_LABELS, type Place, type Spot } from '../../../domain/place';
import type { Selection } from './selection';

/** `selection` is what a tap on the marker selects. */
export interface TabMarker extends MapMarker {
    selection?: Selection;
}

/** "2 hikes and 1 place" */
export function describeCluster({ items }: Cluster): string {
    return Object.entries(countBy(items, 'type'))
        .sort()
        .map(([noun, count]) => formatCount(count, noun))
        .join(' and ');
}

function buildPinMarker(id: string, spot: Spot, isSaved: boolean, isSelected: boolean): MapMarker {
    const { name, kind, lat, lon } = spot;
    return {
        id,
        coordinate: { lat, lon },
        appearance: { type: 'place', kind, label: name, isSaved, isSelected },
        accessibilityLabel: `${name}, ${PLACE_KIND_LABELS[kind].singular}, ${isSaved ? 'saved' : 'not saved'}`,
    };
}

function buildPlaceMarker(place: Place, isSelected = false): TabMarker {
    return {
        ...buildPinMarker(place.id, place, true, isSelected),
        selection: { type: 'place', place },
    };
}

export function buildSpotMarker(spot: Spot, isSelected = false): TabMarker {
    return {
        ...buildPinMarker(getSpotKey(spot), spot, false, isSelected),
        selection: { type: 'spot', spot },
    };
}

export function buildClusterMarker(cluster: Cluster): TabMarker {
    const { coordinate, items } = cluster;
    const [item] = items;
    if (items.length > 1) {
        return {
            id: `cluster ${item.type === 'place' ? item.place.id : item.route.hikeId}`,
            coordinate,
            appearance: { type: 'cluster', count: items.length },
            accessibilityLabel: describeCluster(cluster),
            selection: { type: 'cluster', cluster },
        };
    }
    if (item.type === 'place') {
        return buildPlaceMarker(item.place);
    }
    return {
        id: item.route.hikeId,
        coordinate,
        appearance: { type: 'hike' },
        accessibilityLabel: `${item.route.title}, Hike`,
        selection: item,
    };
}

const POINT_LABELS = {
    start: 'Start',
    end: 'End',
    droppedPin: 'Marked point',
    userLocation: 'Your location',
};

export function buildPointMarker(
    type: keyof typeof POINT_LABELS,
    coordinate: Coordinate,
): TabMarker {
    return { id: type, coordinate, appearance: { type }, accessibilityLabel: POINT_LABELS[type] };
}

export function buildSelectionMarkers(
    selection: Selection | null,
    selectedLine: MapLine | null,
): TabMarker[] {
    if (selectedLine) {
        const coordinates = selectedLine.segments.flat();
        return [
            buildPointMarker('end', coordinates[coordinates.length - 1]),
            buildPointMarker('start', coordinates[0]),
        ];
    }
    switch (selection?.type) {
        case 'place':
            return [buildPlaceMarker(selection.place, true)];
        case 'spot':
            return [buildSpotMarker(selection.spot, true)];
        case 'pin':
            return [buildPointMarker('droppedPin', selection.coordinate)];
        default:
            return [];
    }
}
