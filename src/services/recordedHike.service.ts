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
import type { SqlExecutor } from '../ports/database';
import { findHike, insertHike, updateHike } from '../storage/hike.repository';
import { listMatchCandidates } from '../storage/hikeMatch.repository';
import { hasRoute, saveRoute } from '../storage/route.repository';
import type { ServiceContext } from './context';

interface Recording {
    /** Null when unknown, which leaves only the route's fingerprint to match. */
    startAt: string | null;
    durationSec: number | null;
    route: PreparedRoute | null;
}

function assertWithinLimits(hike: Hike): void {
    const violation = findLimitViolation(hike);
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
    { journal, generateId }: ServiceContext,
    { fields, route }: { fields: NewHike; route: PreparedRoute | null },
): Promise<Hike> {
    const hike = buildHike(generateId(), {
        ...fields,
        ...mergeRouteFigures(fields, route?.summary ?? null),
        importFingerprint: route?.fingerprint ?? null,
    });
    assertWithinLimits(hike);
    await journal.write(async (sql) => {
        await insertHike(sql, hike);
        if (route) {
            await saveRoute(sql, hike.id, route);
        }
    });
    return hike;
}

async function getHikeWithoutRoute(sql: SqlExecutor, hikeId: string): Promise<Hike> {
    const hike = await findHike(sql, hikeId);
    if (!hike) {
        throw new UserFacingError('This hike is no longer in your journal.');
    }
    if (await hasRoute(sql, hikeId)) {
        throw new UserFacingError('This hike already has a route.');
    }
    return hike;
}

interface RouteAttachment {
    hikeId: string;
    route: PreparedRoute;
    /** The recording's own totals, which take precedence over those computed from `route`. */
    importedFigures?: Partial<RouteFigures>;
    healthWorkoutId?: string;
}

/** Gives a hike its first route. Only the figures that the hike lacks are filled in. */
export function attachRoute(
    { journal }: ServiceContext,
    { hikeId, route, importedFigures, healthWorkoutId }: RouteAttachment,
): Promise<void> {
    return journal.write(async (sql) => {
        const hike = await getHikeWithoutRoute(sql, hikeId);
        const figures = mergeRouteFigures(
            hike,
            mergeRouteFigures({ ...importedFigures, durationSec: hike.durationSec }, route.summary),
        );
        assertWithinLimits({ ...hike, ...figures });
        await updateHike(sql, hikeId, {
            ...figures,
            healthWorkoutId,
            importFingerprint: route.fingerprint,
        });
        await saveRoute(sql, hikeId, route);
    });
}
