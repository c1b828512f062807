import path from 'node:path';
import { parseArgs } from 'node:util';
import { statSync, symlinkSync } from 'node:fs';

import type { GpxFileReview, GpxHike } from '../src/domain/gpx/review';
import type { PickedFile } from '../src/ports/filePicker';
import { reviewGpxFiles } from '../src/services/gpxReview.service';
import { findRoutePlaces } from '../src/services/routePlaces.service';
import { decodePoints } from '../src/storage/routeCodec';
import { createNodePlaceIndex } from '../test/support/nodePlaceIndex';
import {
    createTestContext,
    deleteTemporaryDirectories,
    type TestContext,
} from '../test/support/testContext';

/** Links the file into the sandbox, which is the only directory that the adapters can read. */
function pickFile({ sandbox, generateId }: TestContext, filePath: string): PickedFile {
    const linkName = `external/${generateId()}`;
    symlinkSync(path.resolve(filePath), path.join(sandbox.rootDirectory, linkName));
    return {
        name: path.basename(filePath),
        uri: sandbox.rootUri + linkName,
        sizeBytes: statSync(filePath, { throwIfNoEntry: false })?.size ?? null,
    };
}

function roundTenths(value: number | null): number | null {
    return value === null ? null : Math.round(value * 10) / 10;
}

async function describeHike(
    context: TestContext,
    { title, figures, route }: GpxHike,
): Promise<object> {
    const suggestions = await findRoutePlaces(context, decodePoints(route.encodedPoints));
    return {
        title,
        startAt: route.summary.startAt,
        durationSec: route.summary.durationSec,
        movingTimeSec: figures.movingTimeSec,
        distanceM: roundTenths(figures.distanceM),
        ascentM: roundTenths(figures.ascentM),
        descentM: roundTenths(figures.descentM),
        maxAltM: roundTenths(figures.maxAltM),
        pointCount: route.pointCount,
        suggestedPlaces: suggestions.map(({ spot: { name, kind }, reached }) => ({
            name,
            kind,
            reached,
        })),
    };
}

function getErrorMessage({ fileName, errorMessage, refusedTracks }: GpxFileReview): string | null {
    const causes =
        errorMessage ??
        refusedTracks.map(({ title, message }) => `“${title}”: ${message}`).join(' ');
    return causes ? `${fileName}: ${causes}` : null;
}

async function main(): Promise<void> {
    const { positionals: filePaths } = parseArgs({ allowPositionals: true });
    if (filePaths.length === 0) {
        console.error('Usage: npm run -s inspect:gpx -- FILE...');
        process.exitCode = 2;
        return;
    }
    const { sandbox } = createTestContext();
    const context = createTestContext({ placeIndex: createNodePlaceIndex(sandbox) }, sandbox);
    for (const filePath of filePaths) {
        // npm runs a script in the package root, and INIT_CWD is where the user typed the command.
        const file = pickFile(context, path.resolve(process.env.INIT_CWD ?? '.', filePath));
        const [review] = await reviewGpxFiles(context, [file]);
        const errorMessage = getErrorMessage(review);
        const hikes = await Promise.all(review.hikes.map((hike) => describeHike(context, hike)));
        console.log(JSON.stringify({ filePath, errorMessage, hikes }));
        if (errorMessage) {
            process.exitCode = 1;
        }
    }
}

main().finally(deleteTemporaryDirectories);
