import { format } from 'date-fns/format';

import {
    formatAltitude,
    formatDistance,
    formatQuantity,
    getIntegerQuantity,
    UNKNOWN_QUANTITY,
} from '../format';
import { formatTime } from '../formatDate';
import type { UnitSystem } from '../settings';
import { formatGrade } from './formatInsights';
import type { RouteInsights } from './routeInsights';
import type { RouteSample } from './sample';

interface ReadoutItem {
    label: string;
    text: string;
    /** Reserves the column's width, so that the columns do not move during a drag. */
    widestText: string;
}

const DAY_SEC = 24 * 3600;
/** From 100 on, a distance loses its decimal and gets narrower. */
const WIDEST_DISTANCE_M = 99_000;

function buildItem(label: string, text: string, longestText: string): ReadoutItem {
    // 0 is the font's widest digit.
    return { label, text, widestText: longestText.replace(/\d/g, '0') };
}

/** Returns an item for each figure that the route has, whether or not `sample` has it. */
export function buildReadout(
    { track, hike, altitudeRange }: RouteInsights,
    sample: RouteSample,
    units: UnitSystem,
): ReadoutItem[] {
    const items = [
        buildItem(
            'Distance',
            formatDistance(sample.distanceM, units),
            formatDistance(Math.min(track.lengthM, WIDEST_DISTANCE_M), units),
        ),
    ];
    if (altitudeRange) {
        items.push(
            buildItem(
                'Altitude',
                formatAltitude(sample.altM, units),
                formatAltitude(altitudeRange.highest.altM, units),
            ),
            buildItem('Grade', formatGrade(sample.grade), '+00 %'),
        );
    }
    if (track.timesMs) {
        const { timeMs } = sample;
        const label =
            timeMs !== null && hike.durationSec > DAY_SEC ? format(timeMs, 'd MMM') : 'Time';
        items.push(
            buildItem(
                label,
                timeMs === null ? UNKNOWN_QUANTITY.value : formatTime(timeMs),
                '00:00',
            ),
        );
    }
    if (track.heartRatesBpm) {
        items.push(
            buildItem(
                'Heart rate',
                formatQuantity(getIntegerQuantity(sample.heartRateBpm, 'bpm')),
                '100 bpm',
            ),
        );
    }
    return items;
}

export function formatReadout(items: ReadoutItem[]): string {
    return items.map(({ label, text }) => `${label} ${text}`).join(', ');
}
