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

export interface ReadoutItem {
    label: string;
    text: string;
}

const DAY_SEC = 24 * 3600;

/** The items depend on the route and not on `sample`, so the columns stay put during a drag. */
export function buildReadout(
    { track, hike }: RouteInsights,
    sample: RouteSample,
    units: UnitSystem,
): ReadoutItem[] {
    const items = [{ label: 'Distance', text: formatDistance(sample.distanceM, units) }];
    if (track.altitudesM) {
        items.push(
            { label: 'Altitude', text: formatAltitude(sample.altM, units) },
            { label: 'Grade', text: formatGrade(sample.grade) },
        );
    }
    if (track.timesMs) {
        const { timeMs } = sample;
        items.push({
            label: timeMs !== null && hike.durationSec > DAY_SEC ? format(timeMs, 'd MMM') : 'Time',
            text: timeMs === null ? UNKNOWN_QUANTITY.value : formatTime(timeMs),
        });
    }
    if (track.heartRatesBpm) {
        items.push({
            label: 'Heart rate',
            text: formatQuantity(getIntegerQuantity(sample.heartRateBpm, 'bpm')),
        });
    }
    return items;
}

export function formatReadout(items: ReadoutItem[]): string {
    return items.map(({ label, text }) => `${label} ${text}`).join(', ');
}
