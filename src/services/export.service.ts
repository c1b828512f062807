import sumBy from 'lodash/sumBy';

import { UserFacingError } from '../domain/errors';
import { formatCsv } from '../domain/export/csv';
import type { DeliveredFile, ExportableHike, ExportResult } from '../domain/export/types';
import { createSlug } from '../domain/export/fileName';
import { formatWaypoint, generateTrackChunks, GPX_FOOTER, GPX_HEADER } from '../domain/export/gpx';
import { formatIsoDate } from '../domain/formatDate';
import type { TaskOptions } from '../domain/progress';
import type { FileDestination } from '../ports/fileDestination';
import { listDistinctLinkedPlaces, listExportableHikes } from '../storage/export.repository';
import { findRoutePoints } from '../storage/route.repository';
import { deliverOutputFile } from './backup/outputFile';
import { requireFreeSpace, startStep } from './backup/steps';
import type { ServiceContext } from './context';

/** The length of a `trkpt` element with elevation, time and heart rate. */
const MAX_BYTES_PER_POINT = 220;

export interface GpxExportRequest {
    /** Null exports every hike. */
    hikeId: string | null;
    destination: FileDestination;
}

export function readExportableHikes({ journal }: ServiceContext): Promise<ExportableHike[]> {
    return journal.read(listExportableHikes);
}

function getJournalBaseName(): string {
    return `ridgebook-hikes-${formatIsoDate(new Date())}`;
}

async function writeGpxFile(
    context: ServiceContext,
    fileUri: string,
    hikes: ExportableHike[],
    options: TaskOptions,
): Promise<Omit<ExportResult, keyof DeliveredFile>> {
    const { fileStore, journal } = context;
    const reportProgress = startStep('Writing routes', options);
    await requireFreeSpace(context, sumBy(hikes, 'pointCount') * MAX_BYTES_PER_POINT);

    const hikeIds = hikes.map((hike) => hike.id);
    const places = await journal.read((sql) => listDistinctLinkedPlaces(sql, hikeIds));
    await fileStore.appendToFile(fileUri, GPX_HEADER + places.map(formatWaypoint).join(''));
    let exportedCount = 0;
    for (const [index, hike] of hikes.entries()) {
        const points = await journal.read((sql) => findRoutePoints(sql, hike.id));
        if (points) {
            for (const chunk of generateTrackChunks(hike.title, points)) {
                await fileStore.appendToFile(fileUri, chunk);
                await reportProgress(index / hikes.length);
            }
            exportedCount++;
        }
    }
    await fileStore.appendToFile(fileUri, GPX_FOOTER);
    return { exportedCount, skippedCount: hikes.length - exportedCount };
}

export async function exportGpx(
    context: ServiceContext,
    { hikeId, destination }: GpxExportRequest,
    options: TaskOptions = {},
): Promise<ExportResult> {
    const allHikes = await readExportableHikes(context);
    const hikes = allHikes.filter((hike) => hikeId === null || hike.id === hikeId);
    if (hikes.every((hike) => hike.pointCount === 0)) {
        throw new UserFacingError('There is no recorded route to export.');
    }
    const [{ startAt, title }] = hikes;
    return deliverOutputFile(
        context,
        destination,
        {
            baseName:
                hikeId === null
                    ? getJournalBaseName()
                    : `${formatIsoDate(startAt)}-${createSlug(title)}`,
            extension: 'gpx',
            writeContent: (fileUri) => writeGpxFile(context, fileUri, hikes, options),
        },
        options,
    );
}

export async function exportCsv(
    context: ServiceContext,
    destination: FileDestination,
    options: TaskOptions = {},
): Promise<ExportResult> {
    const hikes = await readExportableHikes(context);
    return deliverOutputFile(
        context,
        destination,
        {
            baseName: getJournalBaseName(),
            extension: 'csv',
            writeContent: async (fileUri) => {
                // Passed as bytes, because a string conversion may drop the byte order mark.
                const bytes = new TextEncoder().encode(formatCsv(hikes));
                await context.fileStore.appendToFile(fileUri, bytes);
                return { exportedCount: hikes.length, skippedCount: 0 };
            },
        },
        options,
    );
}
