import findTimeZone from '@photostructure/tz-lookup';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { Coordinate } from './geo';
import type { CaptureTime } from './media';

/**
 * Returns milliseconds since the Unix epoch. A `captureTime` without an offset is local to
 * `location`, and to the device only when `location` is null.
 */
export function resolveCaptureTimeMs(
    { localTime, utcOffset }: CaptureTime,
    location: Coordinate | null,
): number {
    if (utcOffset) {
        return Date.parse(localTime + utcOffset);
    }
    const zonedTimeMs = location
        ? fromZonedTime(localTime, findTimeZone(location.lat, location.lon)).getTime()
        : NaN;
    // The result is also NaN for a zone that is newer than the device's time zone database.
    return Number.isNaN(zonedTimeMs) ? Date.parse(localTime) : zonedTimeMs;
}
