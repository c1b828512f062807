import { UserFacingError } from '../domain/errors';
import { buildHike, type Hike, type NewHike } from '../domain/hike';
import {
    findLimitViolation,
    isSameHike,
    mergeRouteFigures,
    type HikeMatch,
    type RouteFigures,
} from '../domain/recordedHike';
import type { PreparedRoute } from '../domain/route/types';
import type { UnitSystem } from '../domain/settings';
import type { SqlExecutor } from '../ports/database';
import { getHike, insertHike, updateHike } from '../storage/hike.repository';
import { listMatchCandidates } from '../storage/hikeMatch.repository';
import { hasRoute, saveRoute } from '../storage/route.repository';
import type { ServiceContext } from './context';
import { updateCaptureTimes } from './media.service';
import { getSettings } from './settings.service';

interface Recording {
    /** Null when unknown, which leaves only the route's fingerprint to match. */
    startAt: string | null;
    durationSec: number | null;
    route: PreparedRoute | null;
}

function assertWithinLimits(hike: Hike, units: UnitSystem): void {
    const violation = findLimitViolation(hike, units);
    if (violation) {
        throw new UserFacingError(violation);
    }
}

/** Finds the hike that has the same route, or else one that agrees in time and position. */
export async function findMatchingHike(
    { journal }: ServiceContext,
    { startAt, durationSec, route }: Recording,
): Promise<HikeMatch | null> {
    const bounds = route?.outline.bounds ?? null;
    const extent = startAt && durationSec ? { startAt, durationSec, bounds } : null;
    const candidates = await journal.read((sql) =>
        listMatchCandidates(sql, route?.fingerprint ?? null, extent),
    );
    const sameHikes = candidates.filter((candidate) => extent && isSameHike(candidate, extent));
    const match =
        candidates.find(({ importFingerprint }) => importFingerprint === route?.fingerprint) ??
        sameHikes.find((candidate) => candidate.bounds !== null) ??
        sameHikes.at(0);
    return match ? { hikeId: match.id, title: match.title, hasRoute: match.bounds !== null } : null;
}

/**
 * Stores a hike and its route in one transaction. A figure in `fields` takes precedence over the
 * one computed from the route. Throws a `UserFacingError` that names any limit that it exceeds.
 */
export async function saveRecordedHike(
    context: ServiceContext,
    { fields, route }: { fields: NewHike; route: PreparedRoute | null },
): Promise<Hike> {
    const { movingTimeSec, ...figures } = mergeRouteFigures(fields, route?.summary ?? null);
    const hike = buildHike(context.generateId(), {
        ...fields,
        ...figures,
        // A workout's route can run a few seconds past its end.
        movingTimeSec: movingTimeSec && Math.min(movingTimeSec, fields.durationSec),
        importFingerprint: route?.fingerprint ?? null,
    });
    assertWithinLimits(hike, (await getSettings(context)).units);
    await context.journal.write(async (sql) => {
        await insertHike(sql, hike);
        if (route) {
            await saveRoute(sql, hike.id, route);
        }
    });
    return hike;
}

async function getHikeWithoutRoute(sql: SqlExecutor, hikeId: string): Promise<Hike> {
    const hike = await getHike(sql, hikeId);
    if (await hasRoute(sql, hikeId)) {
        throw new UserFacingError('This hike already has a route.');
    }
    return hike;
}

interface RouteAttachment {
    hikeId: string;
    route: PreparedRoute;
    /** The recording's own totals, which take precedence over those computed from `route`. */
    importedFigures?: Partial<RouteFigures & Pick<Hike, 'energyKcal'>>;
    healthWorkoutId?: string;
}

/** Gives a hike its first route. Only the figures that the hike lacks are filled in. */
export async function attachRoute(
    context: ServiceContext,
    { hikeId, route, importedFigures = {}, healthWorkoutId }: RouteAttachment,
): Promise<void> {
    const { units } = await getSettings(context);
    await context.journal.write(async (sql) => {
        const hike = await getHikeWithoutRoute(sql, hikeId);
        const figures = mergeRouteFigures(hike, mergeRouteFigures(importedFigures, route.summary));
        assertWithinLimits({ ...hike, ...figures }, units);
        await updateHike(sql, hikeId, {
            ...figures,
            energyKcal: hike.energyKcal ?? importedFigures.energyKcal,
            healthWorkoutId,
            importFingerprint: route.fingerprint,
        });
        await saveRoute(sql, hikeId, route);
        await updateCaptureTimes(sql, hikeId);
    });
}
