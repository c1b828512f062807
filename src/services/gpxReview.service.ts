import {
    CancellationError,
    getUserMessage,
    throwIfCancelled,
    UserFacingError,
} from '../domain/errors';
import { REFUSALS } from '../domain/gpx/refusals';
import {
    findPositionViolation,
    findTrackTitle,
    getFallbackTitle,
    getStatedFigures,
    getTrackNotes,
} from '../domain/gpx/trackFields';
import type { GpxFileReview, GpxHike, GpxRefusedTrack } from '../domain/gpx/review';
import type { GpxDocument, GpxTrack } from '../domain/gpx/types';
import { convertWaypoint } from '../domain/gpx/waypoints';
import type { TaskOptions } from '../domain/progress';
import {
    createRepeatDetector,
    findLimitViolation,
    mergeRouteFigures,
} from '../domain/recordedHike';
import type { PickedFile } from '../ports/filePicker';
import { prepareRouteInStages } from '../storage/route.repository';
import type { ServiceContext } from './context';
import { readGpxFile } from './gpxFile.service';
import { findMatchingHike } from './recordedHike.service';
import { findSummitTitle } from './routePlaces.service';
import { createYielder, runStages } from './scheduling';
import { getSettings } from './settings.service';

async function reviewTrack(
    context: ServiceContext,
    track: GpxTrack,
    givenTitle: string | null,
    fileName: string,
    signal: AbortSignal | undefined,
): Promise<GpxHike | GpxRefusedTrack> {
    const positionViolation = findPositionViolation(track);
    if (positionViolation) {
        return {
            title: givenTitle ?? getFallbackTitle(fileName, null),
            message: positionViolation,
        };
    }
    const route = await runStages(prepareRouteInStages(track.points), signal);
    const { summary } = route;
    const { startAt, durationSec } = summary;
    const fallbackTitle = getFallbackTitle(fileName, startAt);
    const statedFigures = getStatedFigures(track, summary);
    const figures = {
        ...statedFigures,
        ...mergeRouteFigures(statedFigures, summary),
    };
    const { units } = await getSettings(context);
    const limitViolation = findLimitViolation({ ...summary, ...figures }, units);
    if (limitViolation) {
        return { title: givenTitle ?? fallbackTitle, message: limitViolation };
    }
    return {
        key: context.generateId(),
        title: givenTitle ?? (await findSummitTitle(context, track.points)) ?? fallbackTitle,
        notes: getTrackNotes(track),
        figures,
        route,
        invalidPointCount: track.invalidPointCount,
        journalMatch: await findMatchingHike(context, { startAt, durationSec, route }),
        isRepeat: false,
    };
}

async function reviewDocument(
    context: ServiceContext,
    document: GpxDocument,
    fileName: string,
    signal: AbortSignal | undefined,
): Promise<GpxFileReview> {
    if (document.tracks.length + document.waypoints.length === 0) {
        throw new UserFacingError(REFUSALS.noContent);
    }
    const yieldToEventLoop = createYielder();
    const results: (GpxHike | GpxRefusedTrack)[] = [];
    for (const track of document.tracks) {
        throwIfCancelled(signal);
        const givenTitle = findTrackTitle(track, document);
        results.push(await reviewTrack(context, track, givenTitle, fileName, signal));
        await yieldToEventLoop();
    }
    return {
        fileName,
        errorMessage: null,
        hikes: results.filter((result) => 'route' in result),
        refusedTracks: results.filter((result) => 'message' in result),
        waypoints: document.waypoints.map(convertWaypoint),
    };
}

async function reviewFile(
    context: ServiceContext,
    file: PickedFile,
    options: TaskOptions,
): Promise<GpxFileReview> {
    try {
        const document = await readGpxFile(context, file, options);
        return await reviewDocument(context, document, file.name, options.signal);
    } catch (error) {
        if (error instanceof CancellationError) {
            throw error;
        }
        const errorMessage = getUserMessage(error, REFUSALS.unreadable);
        return { fileName: file.name, errorMessage, hikes: [], refusedTracks: [], waypoints: [] };
    }
}

async function reviewEachFile(
    context: ServiceContext,
    files: PickedFile[],
    { signal, onProgress }: TaskOptions,
): Promise<GpxFileReview[]> {
    const reviews: GpxFileReview[] = [];
    const detectRepeat = createRepeatDetector();
    const yieldToEventLoop = createYielder();
    for (const [fileIndex, file] of files.entries()) {
        const review = await reviewFile(context, file, {
            signal,
            onProgress: ({ completedCount, totalCount }) =>
                onProgress?.({
                    completedCount: fileIndex + completedCount / totalCount,
                    totalCount: files.length,
                    label: `Reading ${file.name}`,
                }),
        });
        for (const hike of review.hikes) {
            hike.isRepeat = detectRepeat(hike.route);
            await yieldToEventLoop();
        }
        throwIfCancelled(signal);
        reviews.push(review);
    }
    return reviews;
}

/** Finds the hikes and waypoints of each file, and stores nothing. A bad file stops no other. */
export async function reviewGpxFiles(
    context: ServiceContext,
    files: PickedFile[],
    options: TaskOptions = {},
): Promise<GpxFileReview[]> {
    try {
        return await reviewEachFile(context, files, options);
    } finally {
        // A failed deletion must not replace the result; the next start deletes the copies.
        await context.documentInbox.deleteCopies().catch(() => undefined);
    }
}
