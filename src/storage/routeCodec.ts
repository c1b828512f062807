import { PbfReader, PbfWriter } from 'pbf';

import { isStorable, UNITS_PER_DEGREE, UNITS_PER_METER } from '../domain/route/precision';
import { splitSegments } from '../domain/route/segments';
import type { RoutePoint } from '../domain/route/types';

/** docs/route-format.md describes the layout. */
const FORMAT_VERSION = 1;
const NULL_CODE = 0;
/** Represents null in a decoded column. Unlike NaN, it can be tested without a function call. */
const NULL_VALUE = -Infinity;

type ColumnName = Exclude<keyof RoutePoint, 'segmentIndex'>;

/** A decoded route before it has an object per point, which is enough to validate it. */
export interface RouteColumns {
    segmentLengths: number[];
    lats: Float64Array;
    lons: Float64Array;
    altitudesM: Float64Array;
    timesMs: Float64Array;
    heartRatesBpm: Float64Array;
}

/** Each column with the number of stored units in one unit of its value. */
const COLUMNS: [ColumnName, number][] = [
    ['lat', UNITS_PER_DEGREE],
    ['lon', UNITS_PER_DEGREE],
    ['altM', UNITS_PER_METER],
    ['timeMs', 1],
    ['heartRateBpm', 1],
];

/** Returns 0 for a column without values, 1000 for times in whole seconds, and otherwise 1. */
function getStepSize(points: readonly RoutePoint[], name: ColumnName): number {
    if (points.every((point) => point[name] === null)) {
        return 0;
    }
    return name === 'timeMs' && points.every(({ timeMs }) => (timeMs ?? 0) % 1000 === 0) ? 1000 : 1;
}

export function encodePoints(points: readonly RoutePoint[]): Uint8Array {
    const writer = new PbfWriter();
    const segments = splitSegments(points);
    writer.writeVarint(FORMAT_VERSION);
    writer.writeVarint(points.length);
    writer.writeVarint(segments.length);
    segments.forEach((segment) => writer.writeVarint(segment.length));
    for (const [name, unitCount] of COLUMNS) {
        const stepSize = getStepSize(points, name);
        writer.writeVarint(stepSize);
        if (stepSize === 0) {
            continue;
        }
        let previousSteps = 0;
        for (let index = 0; index < points.length; index++) {
            const value = points[index][name];
            if (!isStorable(value)) {
                writer.writeVarint(NULL_CODE);
                continue;
            }
            const steps = Math.round(value * unitCount) / stepSize;
            const delta = steps - previousSteps;
            writer.writeVarint(delta < 0 ? -2 * delta : 2 * delta + 1);
            previousSteps = steps;
        }
        writer.writeSVarint(previousSteps);
    }
    // The copy releases the writer's spare capacity.
    return writer.finish().slice();
}

function assertIntact(condition: boolean, cause: string): asserts condition {
    if (!condition) {
        throw new Error(`The route blob is damaged: ${cause}.`);
    }
}

function readColumn(reader: PbfReader, pointCount: number, unitCount: number): Float64Array {
    const values = new Float64Array(pointCount);
    const stepSize = reader.readVarint();
    if (stepSize === 0) {
        return values.fill(NULL_VALUE);
    }
    assertIntact(stepSize === 1 || stepSize === 1000, `stepSize is ${stepSize}`);
    let steps = 0;
    for (let index = 0; index < pointCount; index++) {
        const code = reader.readVarint();
        if (code === NULL_CODE) {
            values[index] = NULL_VALUE;
        } else {
            steps += code & 1 ? (code - 1) / 2 : -code / 2;
            values[index] = (steps * stepSize) / unitCount;
        }
    }
    assertIntact(reader.readSVarint() === steps, 'a column does not end at its check value');
    return values;
}

/** Throws when `bytes` is damaged, after work that is proportional to its length. */
export function decodeColumns(bytes: Uint8Array): RouteColumns {
    const reader = new PbfReader(bytes);
    const version = reader.readVarint();
    assertIntact(version === FORMAT_VERSION, `format version ${version} is unknown`);
    const pointCount = reader.readVarint();
    const segmentCount = reader.readVarint();
    assertIntact(
        segmentCount <= pointCount && pointCount <= bytes.length,
        `${pointCount} points in ${segmentCount} segments cannot fit in ${bytes.length} bytes`,
    );
    const segmentLengths = Array.from({ length: segmentCount }, () => reader.readVarint());
    assertIntact(
        segmentLengths.reduce((sum, length) => sum + length, 0) === pointCount,
        `the segment lengths do not add up to pointCount ${pointCount}`,
    );
    const [lats, lons, altitudesM, timesMs, heartRatesBpm] = COLUMNS.map(([, unitCount]) =>
        readColumn(reader, pointCount, unitCount),
    );
    assertIntact(reader.pos === bytes.length, `it ends at byte ${reader.pos} of ${bytes.length}`);
    assertIntact(
        !lats.includes(NULL_VALUE) && !lons.includes(NULL_VALUE),
        'a point has no position',
    );
    return { segmentLengths, lats, lons, altitudesM, timesMs, heartRatesBpm };
}

export function buildPoints(columns: RouteColumns): RoutePoint[] {
    const { segmentLengths, lats, lons, altitudesM, timesMs, heartRatesBpm } = columns;
    const points = new Array<RoutePoint>(lats.length);
    let index = 0;
    for (let segmentIndex = 0; segmentIndex < segmentLengths.length; segmentIndex++) {
        for (const endIndex = index + segmentLengths[segmentIndex]; index < endIndex; index++) {
            const altM = altitudesM[index];
            const timeMs = timesMs[index];
            const heartRateBpm = heartRatesBpm[index];
            points[index] = {
                lat: lats[index],
                lon: lons[index],
                altM: altM === NULL_VALUE ? null : altM,
                timeMs: timeMs === NULL_VALUE ? null : timeMs,
                heartRateBpm: heartRateBpm === NULL_VALUE ? null : heartRateBpm,
                segmentIndex,
            };
        }
    }
    return points;
}

export function decodePoints(bytes: Uint8Array): RoutePoint[] {
    return buildPoints(decodeColumns(bytes));
}
