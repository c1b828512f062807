import { set, subDays } from 'date-fns';

import { analyzeRoute } from '../../src/domain/route/analyzeRoute';
import { generateRoute, type Waypoint } from '../demo/generateRoute';
import { DEMO_HIKES, getStartTime } from '../demo/hikes';
import { TRAILS } from '../demo/trails';
import { buildDailyWalks, buildWorkout } from './buildWorkout';
import type { StoredWorkout } from './fakeHealthSource';

export function getRecentTime(daysAgo: number, hours: number, minutes: number): Date {
    return set(subDays(new Date(), daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 });
}

function getDemoHikeStart(title: string): Date {
    const demoHike = DEMO_HIKES.find((hike) => hike.title === title);
    if (!demoHike) {
        throw new Error(`DEMO_HIKES has no hike with the title "${title}".`);
    }
    return getStartTime(demoHike);
}

/** Returns what a watch would store after a hike along `waypoints`. */
function buildWatchWorkout(waypoints: readonly Waypoint[], startTime: Date): StoredWorkout {
    const startTimeMs = startTime.getTime();
    const points = generateRoute({ seed: 'watch', waypoints, startTimeMs, hasHeartRate: true });
    const { durationSec, distanceM, ascentM, descentM, avgHr, maxHr } =
        analyzeRoute(points).summary;
    const locations = points.map((point) => ({ ...point, timeMs: point.timeMs ?? startTimeMs }));
    const energyKcal = distanceM * 0.06 + (ascentM ?? 0) * 0.8;
    return buildWorkout({
        startAt: startTime.toISOString(),
        durationSec: durationSec ?? 0,
        details: { distanceM, ascentM, descentM, avgHr, maxHr, energyKcal },
        recording: {
            locations,
            pauses: [],
            heartRateSamples: locations.map(({ timeMs, heartRateBpm }) => ({
                startMs: timeMs,
                endMs: timeMs,
                bpm: heartRateBpm ?? 0,
            })),
        },
    });
}

/** Recent hikes among daily walks, and two that coincide with hikes of the demo journal. */
export function buildDemoWorkouts(): StoredWorkout[] {
    return [
        buildWatchWorkout(TRAILS.kramerspitz, getRecentTime(1, 7, 42)),
        buildWatchWorkout(TRAILS.jenner, getRecentTime(8, 8, 15)),
        buildWatchWorkout(TRAILS.herzogstand, getRecentTime(13, 9, 4)),
        buildWatchWorkout(TRAILS.kranzberg, getRecentTime(22, 12, 20)),
        buildWatchWorkout(TRAILS.alpspitze, getRecentTime(57, 6, 31)),
        buildWatchWorkout(TRAILS.picoRuivo, getDemoHikeStart('Madeira above the clouds')),
        buildWatchWorkout(TRAILS.eibsee, getDemoHikeStart('First walk around the Eibsee')),
        buildWorkout({
            startAt: getRecentTime(43, 13, 10).toISOString(),
            durationSec: 9300,
            details: { distanceM: 8700, energyKcal: 640 },
        }),
        ...buildDailyWalks(45, getRecentTime(2, 18, 30).getTime()),
    ];
}
