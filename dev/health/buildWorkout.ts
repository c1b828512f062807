import type { WorkoutDetails } from '../../src/domain/health/workout';
import type { StoredWorkout } from './fakeHealthSource';

type WorkoutFields = Partial<Omit<StoredWorkout, 'details'>> & {
    details?: Partial<WorkoutDetails>;
};

/** Returns a hiking workout that has no route and no totals, except as `fields` says. */
export function buildWorkout({ details, ...fields }: WorkoutFields = {}): StoredWorkout {
    const startAt = fields.startAt ?? '2025-05-14T08:00:00.000Z';
    return {
        id: `workout-${startAt}`,
        activity: 'hiking',
        title: null,
        startAt,
        durationSec: 11_400,
        recording: { locations: [], pauses: [], heartRateSamples: [] },
        ...fields,
        details: {
            distanceM: null,
            ascentM: null,
            descentM: null,
            energyKcal: null,
            avgHr: null,
            maxHr: null,
            ...details,
        },
    };
}

/** Returns one short walk a day, going back from `lastStartMs`. Every fiftieth is a hike. */
export function buildDailyWalks(walkCount: number, lastStartMs: number): StoredWorkout[] {
    return Array.from({ length: walkCount }, (_, dayIndex) => {
        const isHike = dayIndex % 50 === 49;
        const durationMin = (isHike ? 180 : 18) + ((dayIndex * 37) % (isHike ? 190 : 41));
        const startOffsetMin = dayIndex * 24 * 60 + ((dayIndex * 173) % 600);
        return buildWorkout({
            activity: isHike ? 'hiking' : 'walking',
            startAt: new Date(lastStartMs - startOffsetMin * 60_000).toISOString(),
            durationSec: durationMin * 60,
            details: { distanceM: durationMin * (isHike ? 55 : 79), energyKcal: durationMin * 4 },
        });
    });
}
