import { readdirSync, readFileSync } from 'node:fs';

import {
    createBackupBytes,
    getSavedFilePath,
    pickDestination,
    restoreBackupBytes,
} from '../../../test/support/backup/archives';
import { dumpJournal } from '../../../test/support/backup/journalDump';
import { describeWithSamples } from '../../../test/support/describeWithSamples';
import { getSamplePath } from '../../../test/support/sampleData';
import { createPickedFile, createTestContext } from '../../../test/support/testContext';
import { findRoutePoints } from '../../storage/route.repository';
import { exportGpx, readExportableHikes } from '../export.service';
import { readGpxFile } from '../gpxFile.service';
import { importGpxSelection } from '../gpxImport.service';
import { reviewGpxFiles } from '../gpxReview.service';

const FALLBACK_TIMING = { startAt: '2025-05-14T08:00:00.000Z', durationSec: 3600 };

/** One sample stores a missing heart rate as 0, which the GPX extension's schema does not allow. */
function formatPoints(points) {
    return JSON.stringify(
        points.map(({ lat, lon, altM, timeMs, heartRateBpm, segmentIndex }) => [
            lat,
            lon,
            altM,
            timeMs,
            heartRateBpm || null,
            segmentIndex,
        ]),
    );
}

describeWithSamples('a journal of every sample track', () => {
    let context;
    let trackCount;

    beforeAll(async () => {
        context = createTestContext();
        const files = readdirSync(getSamplePath('gpx'))
            .filter((name) => name.endsWith('.gpx'))
            .map((name) =>
                createPickedFile(context.sandbox, name, readFileSync(getSamplePath('gpx', name))),
            );
        const reviews = await reviewGpxFiles(context, files);
        const hikes = reviews.flatMap((review) => review.hikes);
        trackCount = hikes.length + reviews.flatMap((review) => review.refusedTracks).length;
        await importGpxSelection(context, {
            hikes: hikes.map((hike) => {
                const { startAt, durationSec } = hike.route.summary;
                return { hike, timing: durationSec ? { startAt, durationSec } : FALLBACK_TIMING };
            }),
            waypoints: reviews.flatMap((review) => review.waypoints),
        });
    });

    test('export then import keeps every point of every track', async () => {
        const destination = await pickDestination(context);
        const { fileName } = await exportGpx(context, { hikeId: null, destination });
        const content = readFileSync(getSavedFilePath(context, fileName));

        const { tracks } = await readGpxFile(
            context,
            createPickedFile(context.sandbox, fileName, content),
        );

        expect(tracks).toHaveLength(trackCount);
        for (const [index, hike] of (await readExportableHikes(context)).entries()) {
            const points = await context.journal.read((sql) => findRoutePoints(sql, hike.id));
            expect(formatPoints(tracks[index].points)).toBe(formatPoints(points));
        }
    });

    test('backup then restore returns identical rows', async () => {
        const otherPhone = createTestContext();

        await restoreBackupBytes(otherPhone, await createBackupBytes(context));

        expect(await dumpJournal(otherPhone)).toEqual(await dumpJournal(context));
    });
});
