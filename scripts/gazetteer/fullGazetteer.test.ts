import { readFileSync, statSync } from 'node:fs';

import { getDistanceM } from '../../src/domain/geo';
import { readGpxFile } from '../../src/services/gpxFile.service';
import { findRoutePlaces } from '../../src/services/routePlaces.service';
import { createNodePlaceIndex } from '../../test/support/nodePlaceIndex';
import { getSamplePath, hasSampleData } from '../../test/support/sampleData';
import { createPickedFile, createTestContext } from '../../test/support/testContext';
import { ASSET_PATH } from './paths';

// Jest must know what to skip before any query can run, so the size identifies a full asset.
const assetSizeBytes = statSync(ASSET_PATH, { throwIfNoEntry: false })?.size ?? 0;
const describeWithFullAsset = hasSampleData && assetSizeBytes > 50e6 ? describe : describe.skip;

describeWithFullAsset('the gazetteer built from the sample data', () => {
    const placeIndex = createNodePlaceIndex(createTestContext().sandbox);

    test('holds at least 1.5 million places in at most 75 MB', async () => {
        expect((await placeIndex.getInfo()).placeCount).toBeGreaterThanOrEqual(1_500_000);
        expect(assetSizeBytes).toBeLessThanOrEqual(75e6);
    });

    test.each([
        ['grossglockner', 47.0745, 12.6939],
        ['galdhopiggen', 61.6364, 8.3125],
        ['hornli', 45.9822, 7.6769],
        ['fuji', 35.3606, 138.7275],
        ['stelvio', 46.5286, 10.4531],
        ['mont blanc', 45.8326, 6.8652],
    ])('"%s" finds the well-known place among the first five', async (text, lat, lon) => {
        const spots = (await placeIndex.searchPlaces(text)).slice(0, 5);
        const distancesM = spots.map((spot) => getDistanceM(spot, { lat, lon }));
        expect(Math.min(...distancesM)).toBeLessThan(500);
    });

    test.each([
        ['Matterhorn', 45.9764, 7.6586],
        ['Half Dome', 37.746, -119.5332],
    ])('has one %s', async (name, lat, lon) => {
        const spots = await placeIndex.findNearbyPlaces(lat, lon, 3000);
        expect(spots.filter((spot) => spot.name === name)).toHaveLength(1);
    });

    test('suggests every expected summit of the sample tracks once, as reached', async () => {
        const context = createTestContext({ placeIndex });
        const samples = JSON.parse(readFileSync(getSamplePath('gpx', 'expected.json'), 'utf8'));
        const entries = Object.entries(samples).filter(([, { summitNames }]) => summitNames.length);
        expect(entries).not.toHaveLength(0);
        for (const [fileName, { summitNames }] of entries) {
            const content = readFileSync(getSamplePath('gpx', fileName));
            const file = createPickedFile(context.sandbox, fileName, content);
            const { tracks } = await readGpxFile(context, file, {});
            const results = await Promise.all(
                tracks.map(({ points }) => findRoutePlaces(context, points)),
            );
            for (const summitName of summitNames) {
                const matches = results
                    .flat()
                    .filter(({ spot }) => spot.kind === 'summit' && spot.name.includes(summitName));
                expect({ summitName, matches }).toMatchObject({ matches: [{ reached: true }] });
            }
        }
    });
});
