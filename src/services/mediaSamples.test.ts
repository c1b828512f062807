import { readFileSync } from 'node:fs';

import { addHike } from '../../test/support/builders';
import { describeWithSamples } from '../../test/support/describeWithSamples';
import { addPhoto, createMediaPicker } from '../../test/support/mediaBuilders';
import { pickPhotoContent } from '../../test/support/nodeMediaFiles';
import { getSamplePath } from '../../test/support/sampleData';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import { resetTimeZone, setTimeZone } from '../../test/support/timeZone';
import { getDistanceM } from '../domain/geo';
import { createGpxParser } from '../domain/gpx/gpxParser';
import type { Hike } from '../domain/hike';
import { positionMedia } from '../domain/mediaPosition';
import { analyzeRoute } from '../domain/route/analyzeRoute';
import type { RouteAnalysis } from '../domain/route/types';
import { prepareRoute, saveRoute } from '../storage/route.repository';
import { prepareMediaBatch } from './mediaBatch.service';

const YOSEMITE_PHOTOS = [
    ['mist-trail.jpg', '2015-06-12T15:33:40.000Z', { lat: 37.726655, lon: -119.544488 }],
    ['half-dome-summit.jpg', '2015-06-12T21:47:30.000Z', { lat: 37.746102, lon: -119.533058 }],
    ['liberty-cap.jpg', '2015-06-13T01:07:29.000Z', { lat: 37.721858, lon: -119.5375 }],
] as const;

describeWithSamples('the Half Dome hike, on a phone set to Europe/Berlin', () => {
    let context: TestContext;
    let hike: Hike;
    let analysis: RouteAnalysis;

    beforeEach(async () => {
        setTimeZone('Europe/Berlin');
        const parser = createGpxParser();
        parser.write(readFileSync(getSamplePath('gpx', 'half-dome.gpx'), 'utf8'));
        const { points } = parser.end().tracks[0];
        analysis = analyzeRoute(points);
        const { startAt, durationSec } = analysis.summary;
        context = createTestContext();
        hike = await addHike(context, {
            startAt: startAt!,
            durationSec: durationSec!,
            source: 'gpx',
        });
        await context.journal.write((sql) => saveRoute(sql, hike.id, prepareRoute(points)));
    });

    afterEach(resetTimeZone);

    function pickSample(name: string) {
        return pickPhotoContent(context.sandbox, name, readFileSync(getSamplePath('exif', name)));
    }

    test.each(YOSEMITE_PHOTOS)('positions %s by GPS', async (name, takenAt, coordinate) => {
        const photo = await addPhoto(context, hike, await pickSample(name));

        const [position] = positionMedia(analysis, [photo]);

        const pointTimeMs = analysis.points[position.pointIndex].timeMs!;
        expect(getDistanceM(position.coordinate, coordinate)).toBeLessThan(10);
        expect(Math.abs(pointTimeMs - Date.parse(takenAt))).toBeLessThan(60_000);
    });

    test.each(YOSEMITE_PHOTOS)('positions %s by time alone', async (name, takenAt, coordinate) => {
        const photo = await addPhoto(context, hike, {
            ...(await pickSample(name)),
            coordinate: null,
        });

        const [position] = positionMedia(analysis, [photo]);

        expect(photo.takenAt).toBe(takenAt);
        expect(getDistanceM(position.coordinate, coordinate)).toBeLessThan(10);
    });

    test('sorts its three photos onto it, and leaves an unrelated one unmatched', async () => {
        const names = [...YOSEMITE_PHOTOS.map(([name]) => name), 'orientation-6.jpg'];
        const files = await Promise.all(names.map(pickSample));

        const batch = await prepareMediaBatch(context, createMediaPicker(files));

        expect(batch?.groups.map((group) => group.files.length)).toEqual([3]);
        expect(batch?.unmatchedFiles).toMatchObject([{ width: 1536, height: 2048 }]);
    });
});
