import { extent, quantile, ticks } from 'd3-array';
import clamp from 'lodash/clamp';

import {
    formatDistance,
    formatInteger,
    formatQuantity,
    getAltitudeQuantity,
    getIntegerQuantity,
    getPaceQuantity,
    type Quantity,
} from '../format';
import type { UnitSystem } from '../settings';
import { ALTITUDE_UNITS, DISTANCE_UNITS } from '../units';
import type { RouteSample } from './sample';

export type ChartKind = 'altM' | 'paceSecPerKm' | 'heartRateBpm';

export const CHART_LABELS: Record<ChartKind, string> = {
    altM: 'Elevation',
    paceSecPerKm: 'Pace',
    heartRateBpm: 'Heart rate',
};

export interface Axis {
    /** Metric, like the ticks' values. The first value is at the left or at the bottom. */
    domain: [number, number];
    ticks: { value: number; label: string }[];
}

export interface Chart {
    kind: ChartKind;
    /** `y` is null where the route has no value. */
    points: { x: number; y: number | null }[];
    xAxis: Axis;
    yAxis: Axis;
    /** Describes the chart for a screen reader. */
    summary: string;
}

/** A smaller range would magnify noise: a flat walk must look flat. */
const MIN_SPANS: Record<ChartKind, number> = { altM: 60, paceSecPerKm: 240, heartRateBpm: 30 };
/** The slowest samples are clipped, so that one scramble does not flatten the rest. */
const PACE_CLIP_QUANTILE = 0.98;
const MARGIN_FRACTION = 0.08;

export function getChartQuantity(
    kind: ChartKind,
    value: number | null,
    units: UnitSystem,
): Quantity {
    switch (kind) {
        case 'altM':
            return getAltitudeQuantity(value, units);
        case 'paceSecPerKm':
            return getPaceQuantity(value, units);
        case 'heartRateBpm':
            return getIntegerQuantity(value, 'bpm');
    }
}

function buildDistanceAxis(lengthM: number, units: UnitSystem): Axis {
    const { meters, symbol } = DISTANCE_UNITS[units];
    return {
        domain: [0, lengthM],
        ticks: ticks(0, lengthM / meters, 3).map((distance) => ({
            value: distance * meters,
            label: formatQuantity({ value: String(distance), unit: symbol }),
        })),
    };
}

function buildValueAxis(kind: ChartKind, values: number[], units: UnitSystem): Axis {
    const isPace = kind === 'paceSecPerKm';
    const [minValue = 0] = extent(values);
    const maxValue = quantile(values, isPace ? PACE_CLIP_QUANTILE : 1) ?? 0;
    const span = Math.max(maxValue - minValue, MIN_SPANS[kind]);
    const lowerBound = minValue - span * MARGIN_FRACTION;
    const upperBound = minValue + span * (1 + MARGIN_FRACTION);
    // The metric value of 1 on the axis: a metre or foot, a minute per km or mile, or a bpm.
    const scale = {
        altM: ALTITUDE_UNITS[units].meters,
        paceSecPerKm: 60_000 / DISTANCE_UNITS[units].meters,
        heartRateBpm: 1,
    }[kind];
    return {
        domain: isPace ? [upperBound, lowerBound] : [lowerBound, upperBound],
        ticks: ticks(lowerBound / scale, upperBound / scale, 4)
            .filter((tick) => !isPace || tick > 0)
            .map((tick) => ({
                value: tick * scale,
                label: isPace ? `${tick}:00` : formatInteger(tick),
            })),
    };
}

export function clampToAxis(value: number, { domain }: Axis): number {
    return clamp(value, Math.min(...domain), Math.max(...domain));
}

/** Returns a chart for each kind that has at least two values. A faster pace is drawn higher. */
export function buildCharts(profile: RouteSample[], units: UnitSystem): Chart[] {
    const lengthM = profile[profile.length - 1].distanceM;
    const xAxis = buildDistanceAxis(lengthM, units);
    return (Object.keys(CHART_LABELS) as ChartKind[]).flatMap((kind) => {
        const values = profile.flatMap((sample) => sample[kind] ?? []);
        if (values.length < 2 || lengthM === 0) {
            return [];
        }
        const yAxis = buildValueAxis(kind, values, units);
        const points = profile.map(({ distanceM, [kind]: value }) => ({
            x: distanceM,
            y: value === null ? null : clampToAxis(value, yAxis),
        }));
        const [minText, maxText] = extent(values).map((value) =>
            formatQuantity(getChartQuantity(kind, value ?? null, units)),
        );
        const summary = `${CHART_LABELS[kind]} chart, from ${minText} to ${maxText} over ${formatDistance(lengthM, units)}`;
        return [{ kind, points, xAxis, yAxis, summary }];
    });
}
