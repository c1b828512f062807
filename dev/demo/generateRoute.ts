import clamp from 'lodash/clamp';

import { getDistanceM } from '../../src/domain/geo';
import type { RoutePoint } from '../../src/domain/route/types';
import { generatePath, offsetCoordinate, type Position } from './generatePath';
import { createRandom, interpolate, type Random } from './random';

export interface Waypoint extends Position {
    /** How long the hiker rests here. */
    breakMin?: number;
}

export interface RouteOptions {
    /** Selects the pace, the pauses and the GPS noise. The path depends only on `waypoints`. */
    seed: string;
    waypoints: readonly Waypoint[];
    startTimeMs: number;
    hasHeartRate: boolean;
    /** The time between two recorded points. Defaults to 10. */
    intervalSec?: number;
}

interface TimedPosition extends Position {
    elapsedSec: number;
    /** The heart rate that the effort of reaching this position tends to. */
    targetHeartRateBpm: number;
}

const RESTING_HEART_RATE_BPM = 84;
const HEART_RATE_LAG_SEC = 70;
const MEAN_DISTANCE_BETWEEN_PAUSES_M = 1800;

/** Tobler's hiking function, with a floor for scrambles. */
function getSpeedMps(grade: number): number {
    return Math.max(0.28, 1.55 * Math.exp(-3.1 * Math.abs(grade + 0.05)));
}

function simulateWalk(waypoints: readonly Waypoint[], random: Random): TimedPosition[] {
    const fitness = random.getNumber(0.95, 1.1);
    const timeline = [
        { ...waypoints[0], elapsedSec: 0, targetHeartRateBpm: RESTING_HEART_RATE_BPM },
    ];
    function addBreak(durationSec: number): void {
        const last = timeline[timeline.length - 1];
        const elapsedSec = last.elapsedSec + durationSec;
        timeline.push({ ...last, elapsedSec, targetHeartRateBpm: RESTING_HEART_RATE_BPM });
    }

    for (let index = 1; index < waypoints.length; index++) {
        for (const position of generatePath(waypoints[index - 1], waypoints[index]).slice(1)) {
            const previous = timeline[timeline.length - 1];
            const stepM = getDistanceM(previous, position);
            const grade = (position.altM - previous.altM) / stepM;
            const effort = fitness * (1 + 0.1 * random.getNoise(previous.elapsedSec / 1200, 0));
            timeline.push({
                ...position,
                elapsedSec: previous.elapsedSec + stepM / (getSpeedMps(grade) * effort),
                targetHeartRateBpm: 84 + effort * (26 + 135 * clamp(grade, -0.03, 0.34)),
            });
            if (random.getNumber(0, MEAN_DISTANCE_BETWEEN_PAUSES_M) < stepM) {
                addBreak(random.getNumber(40, 200));
            }
        }
        addBreak((waypoints[index].breakMin ?? 0) * 60);
    }
    return timeline;
}

/** Returns what a GPS watch would record on a walk through the waypoints. */
export function generateRoute(options: RouteOptions): RoutePoint[] {
    const { startTimeMs, hasHeartRate, intervalSec = 10 } = options;
    const random = createRandom(options.seed);
    const timeline = simulateWalk(options.waypoints, random);
    const durationSec = timeline[timeline.length - 1].elapsedSec;
    const heartRateResponse = 1 - Math.exp(-intervalSec / HEART_RATE_LAG_SEC);

    const points: RoutePoint[] = [];
    let heartRateBpm = RESTING_HEART_RATE_BPM;
    let nextIndex = 1;
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += intervalSec) {
        while (timeline[nextIndex].elapsedSec <= elapsedSec) {
            nextIndex++;
        }
        const previous = timeline[nextIndex - 1];
        const next = timeline[nextIndex];
        const fraction =
            (elapsedSec - previous.elapsedSec) / (next.elapsedSec - previous.elapsedSec);
        const getError = (channel: number): number => random.getNoise(elapsedSec / 400, channel, 3);
        const truePosition = {
            lat: interpolate(previous.lat, next.lat, fraction),
            lon: interpolate(previous.lon, next.lon, fraction),
        };
        heartRateBpm = interpolate(heartRateBpm, next.targetHeartRateBpm, heartRateResponse);
        const { lat, lon } = offsetCoordinate(truePosition, 2.5 * getError(1), 2.5 * getError(2));
        points.push({
            lat,
            lon,
            altM: interpolate(previous.altM, next.altM, fraction) + 0.9 * getError(3),
            timeMs: startTimeMs + Math.round(elapsedSec * 1000),
            heartRateBpm: hasHeartRate ? Math.round(heartRateBpm + 3 * getError(4)) : null,
            segmentIndex: 0,
        });
    }
    return points;
}
