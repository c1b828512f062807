import { isValidCoordinate, type Coordinate } from './geo';
import type { CaptureTime, PickedMedia } from './media';

/** EXIF values by tag name, with each GPS coordinate in decimal degrees. */
type ExifTags = Record<string, unknown>;

const DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

function parseCaptureTime(dateTime: unknown, utcOffset: unknown): CaptureTime | null {
    const match = typeof dateTime === 'string' ? DATE_TIME_PATTERN.exec(dateTime) : null;
    if (!match) {
        return null;
    }
    const [, year, month, day, time] = match;
    const localTime = `${year}-${month}-${day}T${time}`;
    // Software without a date writes a year such as 0001, and Date rolls 30 February into March.
    const isPlaceholder = Number(year) < MIN_YEAR || Number(year) > MAX_YEAR;
    if (isPlaceholder || !new Date(`${localTime}Z`).toJSON()?.startsWith(localTime)) {
        return null;
    }
    const hasOffset = typeof utcOffset === 'string' && UTC_OFFSET_PATTERN.test(utcOffset);
    return { localTime, utcOffset: hasOffset ? utcOffset : null };
}

/** iOS reports the magnitude beside the hemisphere. Android reports a signed value beside it. */
function parseDegrees(degrees: unknown, isNegativeHemisphere: boolean): number {
    if (typeof degrees !== 'number') {
        return NaN;
    }
    return isNegativeHemisphere ? -Math.abs(degrees) : degrees;
}

function parseCoordinate(tags: ExifTags): Coordinate | null {
    const lat = parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef === 'S');
    const lon = parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef === 'W');
    // Android zeroes the tags when it withholds the location, as do cameras without a fix.
    const isZero = lat === 0 && lon === 0;
    return isValidCoordinate({ lat, lon }) && !isZero ? { lat, lon } : null;
}

export function parseExifTags(tags: ExifTags): Pick<PickedMedia, 'captureTime' | 'coordinate'> {
    return {
        captureTime:
            parseCaptureTime(tags.DateTimeOriginal, tags.OffsetTimeOriginal) ??
            parseCaptureTime(tags.DateTimeDigitized, tags.OffsetTimeDigitized),
        coordinate: parseCoordinate(tags),
    };
}
