import type { UnitSystem } from './settings';

interface LengthUnit {
    symbol: string;
    meters: number;
}

export const DISTANCE_UNITS: Record<UnitSystem, LengthUnit> = {
    metric: { symbol: 'km', meters: 1000 },
    imperial: { symbol: 'mi', meters: 1609.344 },
};

export const ALTITUDE_UNITS: Record<UnitSystem, LengthUnit> = {
    metric: { symbol: 'm', meters: 1 },
    imperial: { symbol: 'ft', meters: 0.3048 },
};
