import type { Coordinate } from '../geo';
import type { ParseResult } from './parseResult';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*(?:"|''))?)?)?`;
const SEPARATOR = String.raw`(?:\s*[,;/]\s*|\s+)`;

/** Each has five groups per angle: the four of `ANGLE` and the hemisphere, last or first. */
const TRAILING_PATTERN = new RegExp(
    String.raw`^${ANGLE}(?:\s*([NSEW])${SEPARATOR}?|${SEPARATOR})${ANGLE}\s*([NSEW])?$`,
);
const LEADING_PATTERN = new RegExp(
    String.raw`^([NSEW])\s*${ANGLE}${SEPARATOR}?([NSEW])\s*${ANGLE}$`,
);

const MAX_INPUT_LENGTH = 100;
const FORMAT_MESSAGE = 'Enter latitude and longitude, such as 47.4211, 10.9853.';

interface Angle {
    degrees: number;
    hemisphere: string;
}

function buildAngle([sign, ...parts]: (string | undefined)[], hemisphere = ''): Angle {
    const [degrees, minutes, seconds] = parts.map((part = '0') => Number(part.replace(',', '.')));
    const magnitude = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
    const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
    return { degrees: isNegative ? 0 - magnitude : magnitude, hemisphere };
}

function matchAngles(text: string): Angle[] | null {
    const trailing = TRAILING_PATTERN.exec(text);
    if (trailing) {
        return [
            buildAngle(trailing.slice(1, 5), trailing[5]),
            buildAngle(trailing.slice(6, 10), trailing[10]),
        ];
    }
    const leading = LEADING_PATTERN.exec(text);
    return (
        leading && [
            buildAngle(leading.slice(2, 6), leading[1]),
            buildAngle(leading.slice(7, 11), leading[6]),
        ]
    );
}

function normalizeInput(input: string): string {
    return input
        .replace(/º/g, '°')
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[−–]/g, '-')
        .replace(/[′’‘]/g, "'")
        .replace(/[”“]/g, '"')
        .replace(/[()[\]]/g, '')
        .trim();
}

/** Parses a pair in decimal degrees or in degrees, minutes and seconds, as maps copy them. */
export function parseCoordinateInput(input: string): ParseResult<Coordinate> {
    const text = normalizeInput(input);
    // Without a space or a point, "47,5" and "47,5,11" have more than one reading.
    if (/^-?\d+(,-?\d+){1,2}$/.test(text)) {
        return { errorMessage: `The commas in “${text}” are unclear. ${FORMAT_MESSAGE}` };
    }
    const angles = text.length <= MAX_INPUT_LENGTH ? matchAngles(text) : null;
    if (!angles) {
        return { errorMessage: FORMAT_MESSAGE };
    }
    const [lat, lon] = /[EW]/.test(angles[0].hemisphere) ? angles.reverse() : angles;
    if (
        /[EW]/.test(lat.hemisphere) ||
        /[NS]/.test(lon.hemisphere) ||
        Number.isNaN(lat.degrees + lon.degrees)
    ) {
        return { errorMessage: FORMAT_MESSAGE };
    }
    if (Math.abs(lat.degrees) > 90) {
        return { errorMessage: 'Latitude must be between −90 and 90.' };
    }
    if (Math.abs(lon.degrees) > 180) {
        return { errorMessage: 'Longitude must be between −180 and 180.' };
    }
    return { value: { lat: lat.degrees, lon: lon.degrees } };
}
