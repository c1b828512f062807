import type { Coordinate } from './geo';
import type { UnitSystem } from './settings';
import { ALTITUDE_UNITS, DISTANCE_UNITS } from './units';

/** A figure split for display as a large numeral and a small unit. */
export interface Quantity {
    value: string;
    unit: string;
}

export const UNKNOWN_QUANTITY: Quantity = { value: '–', unit: '' };

const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat('en-US', {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
});

export function formatInteger(value: number): string {
    // Adding 0 turns -0 into 0.
    return integerFormat.format(Math.round(value) + 0);
}

export function formatQuantity({ value, unit }: Quantity): string {
    return unit ? `${value} ${unit}` : value;
}

export function getIntegerQuantity(value: number | null, unit: string): Quantity {
    return value === null ? UNKNOWN_QUANTITY : { value: formatInteger(value), unit };
}

export function getDistanceQuantity(distanceM: number | null, units: UnitSystem): Quantity {
    if (distanceM === null) {
        return UNKNOWN_QUANTITY;
    }
    const { symbol, meters } = DISTANCE_UNITS[units];
    const distance = distanceM / meters;
    const hasDecimal = distance > 0 && distance < 99.95;
    return {
        value: hasDecimal ? decimalFormat.format(distance) : formatInteger(distance),
        unit: symbol,
    };
}

/** For altitudes and for elevation gain and loss. */
export function getAltitudeQuantity(altitudeM: number | null, units: UnitSystem): Quantity {
    const { symbol, meters } = ALTITUDE_UNITS[units];
    return getIntegerQuantity(altitudeM === null ? null : altitudeM / meters, symbol);
}

function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

export function getDurationQuantity(durationSec: number | null): Quantity {
    if (durationSec === null) {
        return UNKNOWN_QUANTITY;
    }
    if (durationSec > 0 && durationSec < 60) {
        return getIntegerQuantity(durationSec, 's');
    }
    const minutes = Math.round(durationSec / 60);
    if (minutes < 60) {
        return getIntegerQuantity(minutes, 'min');
    }
    return {
        value: `${formatInteger(Math.floor(minutes / 60))} h ${padTwoDigits(minutes % 60)}`,
        unit: '',
    };
}

export function getPaceQuantity(paceSecPerKm: number | null, units: UnitSystem): Quantity {
    if (paceSecPerKm === null) {
        return UNKNOWN_QUANTITY;
    }
    const { symbol, meters } = DISTANCE_UNITS[units];
    const seconds = Math.round((paceSecPerKm * meters) / 1000);
    return {
        value: `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`,
        unit: `min/${symbol}`,
    };
}

export function formatDistance(distanceM: number | null, units: UnitSystem): string {
    return formatQuantity(getDistanceQuantity(distanceM, units));
}

export function formatAltitude(altitudeM: number | null, units: UnitSystem): string {
    return formatQuantity(getAltitudeQuantity(altitudeM, units));
}

export function formatDuration(durationSec: number | null): string {
    return formatQuantity(getDurationQuantity(durationSec));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatByteCount(byteCount: number): string {
    if (byteCount >= 999.5e6) {
        return `${decimalFormat.format(byteCount / 1e9)} GB`;
    }
    if (byteCount >= 999e3) {
        return `${formatInteger(byteCount / 1e6)} MB`;
    }
    return `${Math.ceil(byteCount / 1e3)} KB`;
}

export function formatCoordinate({ lat, lon }: Coordinate): string {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
