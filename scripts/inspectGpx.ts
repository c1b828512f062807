import path from 'node:path';
import { parseArgs } from 'node:util';
import { statSync, symlinkSync } from 'node:fs';

import type { GpxFileReview, GpxHike } from '../src/domain/gpx/review';
import type { PickedFile } from '../src/ports/filePicker';
import { reviewGpxFiles } from '../src/services/gpxReview.service';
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

function describeHike({ title, figures, route }: GpxHike): object {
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
    const context = createTestContext();
    for (const filePath of filePaths) {
        // npm runs a script in the package root, and INIT_CWD is where the user typed the command.
        const file = pickFile(context, path.resolve(process.env.INIT_CWD ?? '.', filePath));
        const [review] = await reviewGpxFiles(context, [file]);
        const errorMessage = getErrorMessage(review);
        console.log(
            JSON.stringify({ filePath, errorMessage, hikes: review.hikes.map(describeHike) }),
        );
        if (errorMessage) {
            process.exitCode = 1;
        }
    }
}

main().finally(deleteTemporaryDirectories);
