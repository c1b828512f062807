import upperFirst from 'lodash/upperFirst';

import { formatCount } from '../format';
import type { Hike } from '../hike';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { getDefaultTitle } from '../recordedHike';
import type { RouteSummary } from '../route/types';
import { cleanName, isGivenName, truncateText } from './names';
import type { GpxDocument, GpxTrack } from './types';

const MAX_STATED_DISTANCE_ERROR = 0.1;
/** Devices write 65535 or 1e25 for a total that they do not know. */
const MAX_STATED_TOTAL = 65_534;
const MAX_INVALID_POINT_SHARE = 0.1;

function findGivenName(text: string): string | null {
    const name = cleanName(text.replace(/\.gpx$/i, ''), MAX_TITLE_LENGTH);
    return isGivenName(name) ? name : null;
}

/** Returns null for an untitled track. The only track of a file may take the file's own title. */
export function findTrackTitle(track: GpxTrack, { name, tracks }: GpxDocument): string | null {
    // Exporters that put the file name here, with its extension, give no title by that.
    const hasDocumentTitle = tracks.length === 1 && !/\.gpx$/i.test(name);
    return findGivenName(track.name) ?? (hasDocumentTitle ? findGivenName(name) : null);
}

export function getFallbackTitle(fileName: string, startAt: string | null): string {
    // In a name without spaces, hyphens stand for them.
    const separators = fileName.includes(' ') ? /_/g : /[_-]/g;
    return (
        findGivenName(upperFirst(fileName.replace(separators, ' '))) ??
        (startAt ? getDefaultTitle(startAt) : 'Imported hike')
    );
}

/** A description in HTML is an app's table of statistics, not the hiker's notes. */
export function getTrackNotes({ description }: GpxTrack): string {
    const isHtml = /<(table|div|p|br|a|img)[\s/>]/i.test(description);
    return isHtml ? '' : truncateText(description.replace(/\r\n/g, '\n').trim(), MAX_NOTES_LENGTH);
}

/** Returns the device's own totals, unless the track was cut or joined after it wrote them. */
export function getStatedFigures(
    { statistics }: GpxTrack,
    { distanceM }: RouteSummary,
): Partial<Pick<Hike, 'ascentM' | 'descentM' | 'energyKcal'>> {
    const errorM = Math.abs((statistics.Distance ?? distanceM) - distanceM);
    if (errorM > distanceM * MAX_STATED_DISTANCE_ERROR) {
        return {};
    }
    const getPlausible = (value: number | null | undefined, maxValue: number): number | null =>
        value && value > 0 && value <= maxValue ? value : null;
    const maxChangeM = Math.min(distanceM, MAX_STATED_TOTAL);
    return {
        ascentM: getPlausible(statistics.Ascent, maxChangeM),
        descentM: getPlausible(statistics.Descent, maxChangeM),
        energyKcal: getPlausible(statistics.Calories, MAX_STATED_TOTAL),
    };
}

/** A few invalid points are lost fixes, and are left out. More mean that the track is wrong. */
export function findPositionViolation({ points, invalidPointCount }: GpxTrack): string | null {
    const maxInvalidCount = Math.floor(
        (points.length + invalidPointCount) * MAX_INVALID_POINT_SHARE,
    );
    return invalidPointCount > maxInvalidCount
        ? `This track has ${formatCount(invalidPointCount, 'point')} without a valid position. ` +
              'Latitude must be between −90 and 90, and longitude between −180 and 180.'
        : null;
}
