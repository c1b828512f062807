import { formatAltitude, formatDistance, formatInteger, UNKNOWN_QUANTITY } from '../format';
import type { MediaCluster } from '../mediaCluster';
import type { UnitSystem } from '../settings';

/** `magnitudeText` is the formatted absolute value. A value that rounds to 0 gets no sign. */
function addSign(value: number, magnitudeText: string): string {
    if (magnitudeText.startsWith('0')) {
        return magnitudeText;
    }
    return `${value < 0 ? '−' : '+'}${magnitudeText}`;
}

/** "+17 %" */
export function formatGrade(grade: number | null): string {
    return grade === null
        ? UNKNOWN_QUANTITY.value
        : addSign(grade, `${formatInteger(Math.abs(grade) * 100)} %`);
}

/** "+42 m" */
export function formatRise(riseM: number, units: UnitSystem): string {
    return addSign(riseM, formatAltitude(Math.abs(riseM), units));
}

/** A shorter distance would read as 0.0 mi. */
const START_RADIUS_M = 81;

/** "5.4 km" or "the start" */
export function formatPosition(distanceM: number, units: UnitSystem): string {
    return distanceM < START_RADIUS_M ? 'the start' : formatDistance(distanceM, units);
}

/** "Photo at 5.4 km" or "3 photos and videos at 5.4 km" */
export function formatMediaCluster(
    { media, mediaCount, distanceM }: MediaCluster,
    units: UnitSystem,
): string {
    const singular = media.type === 'video' ? 'Video' : 'Photo';
    const subject = mediaCount > 1 ? `${mediaCount} photos and videos` : singular;
    return `${subject} at ${formatPosition(distanceM, units)}`;
}
