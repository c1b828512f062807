import { getUserMessage, throwIfCancelled } from '../domain/errors';
import type { GpxHike, GpxImportResult, GpxSelection } from '../domain/gpx/review';
import type { TaskOptions } from '../domain/progress';
import { findOrInsertPlace } from '../storage/spot.repository';
import type { ServiceContext } from './context';
import { attachRoute, saveRecordedHike } from './recordedHike.service';
import { createYielder } from './scheduling';

/**
 * Stores each hike in its own transaction, then the waypoints in one. A failure does not stop the
 * rest. After a cancellation it resolves with what was stored, so that nothing is offered twice.
 */
export async function importGpxSelection(
    context: ServiceContext,
    { hikes, waypoints }: GpxSelection,
    { signal, onProgress }: TaskOptions = {},
): Promise<GpxImportResult> {
    const result: GpxImportResult = {
        hikeIdsByKey: {},
        errorMessagesByKey: {},
        placeCount: 0,
        placesErrorMessage: null,
    };
    const yieldToEventLoop = createYielder();
    for (const [index, { hike, timing }] of hikes.entries()) {
        if (signal?.aborted) {
            return result;
        }
        const { key, title, notes, figures, route } = hike;
        onProgress?.({
            completedCount: index,
            totalCount: hikes.length,
            label: title,
        });
        try {
            const fields = { ...figures, ...timing, title, notes, source: 'gpx' as const };
            result.hikeIdsByKey[key] = (await saveRecordedHike(context, { fields, route })).id;
        } catch (error) {
            result.errorMessagesByKey[key] = getUserMessage(error);
        }
        await yieldToEventLoop();
    }
    try {
        await context.journal.write(async (sql) => {
            for (const spot of waypoints) {
                throwIfCancelled(signal);
                await findOrInsertPlace(sql, spot, context.generateId());
                await yieldToEventLoop();
            }
        });
        result.placeCount = waypoints.length;
    } catch (error) {
        result.placesErrorMessage = signal?.aborted ? null : getUserMessage(error);
    }
    return result;
}

export function attachGpxRoute(
    context: ServiceContext,
    { hikeId, hike }: { hikeId: string; hike: GpxHike },
): Promise<void> {
    return attachRoute(context, { hikeId, route: hike.route, importedFigures: hike.figures });
}
