import { addHike } from '../../test/support/builders';
import {
    addPhoto,
    createMediaPicker,
    createPickedPhoto,
    createPickedVideo,
    listSandboxFiles,
} from '../../test/support/mediaBuilders';
import { createNodeAdapters } from '../../test/support/nodeAdapters';
import type { Sandbox } from '../../test/support/sandbox';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import type { Hike } from '../domain/hike';
import type { Media } from '../domain/media';
import { deleteHike } from './hike.service';
import { deleteMedia, listMedia } from './media.service';
import { cleanUpMediaFiles } from './mediaCleanup.service';
import { addMediaToHike } from './mediaImport.service';
import { startJournal } from './startup.service';

type Fault = 'failure' | 'kill';
type Operation = (context: TestContext, hike: Hike, photos: Media[]) => Promise<unknown>;

/**
 * Runs `operation` with a fault at its file operation or SQL write of index `faultIndex`, and
 * returns whether it got that far. A kill never settles, so no handler or `finally` block runs.
 */
function runWithFault(
    sandbox: Sandbox,
    fault: Fault,
    faultIndex: number,
    operation: (context: TestContext) => Promise<unknown>,
) {
    return new Promise<boolean>((resolve) => {
        let callCount = 0;
        function injectFaults<Port extends object>(port: Port, methodNames = Object.keys(port)) {
            const entries = Object.entries(port).map(([name, member]) => {
                if (typeof member !== 'function' || !methodNames.includes(name)) {
                    return [name, member];
                }
                const callOrFault = (...parameters: unknown[]) => {
                    if (callCount++ !== faultIndex) {
                        return member(...parameters);
                    }
                    return fault === 'kill'
                        ? new Promise(() => resolve(true))
                        : Promise.reject(new Error(`Injected failure of ${name}`));
                };
                return [name, callOrFault];
            });
            return Object.fromEntries(entries) as Port;
        }

        const { fileStore, thumbnailRenderer, databaseDriver } = createNodeAdapters(sandbox);
        const context = createTestContext(
            {
                fileStore: injectFaults(fileStore),
                thumbnailRenderer: injectFaults(thumbnailRenderer),
                databaseDriver: {
                    openDatabase: async (...parameters) =>
                        injectFaults(await databaseDriver.openDatabase(...parameters), [
                            'execute',
                            'run',
                        ]),
                },
            },
            sandbox,
        );
        const finish = () => resolve(callCount > faultIndex);
        operation(context).then(finish, finish);
    });
}

const OPERATIONS: Record<string, Operation> = {
    async 'adding media'(context, hike) {
        const { sandbox } = context;
        const files = [await createPickedPhoto(sandbox), await createPickedVideo(sandbox)];
        return addMediaToHike(context, { hikeId: hike.id, mediaPicker: createMediaPicker(files) });
    },
    'deleting media': (context, hike, photos) =>
        deleteMedia(context, { hikeId: hike.id, mediaIds: photos.map(({ id }) => id) }),
    'deleting a hike': (context, hike) => deleteHike(context, hike.id),
};

describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
    test.each(['failure', 'kill'] as const)(
        'leaves exactly one file for each row after a %s at any step and a restart',
        async (fault) => {
            let faultIndex = 0;
            for (let isFaultReached = true; isFaultReached; faultIndex++) {
                const original = createTestContext();
                const { sandbox } = original;
                const hike = await addHike(original);
                const photos = [await addPhoto(original, hike), await addPhoto(original, hike)];

                isFaultReached = await runWithFault(sandbox, fault, faultIndex, (context) =>
                    OPERATIONS[operationName](context, hike, photos),
                );
                const restarted = createTestContext({}, sandbox);
                await startJournal(restarted);
                await cleanUpMediaFiles(restarted);

                const expectedFiles = (await listMedia(restarted, hike.id)).flatMap((media) => [
                    `documents/${media.fileUri}`,
                    ...(media.type === 'photo'
                        ? [`cache/thumbnails/small/${media.id}.jpg.jpg`]
                        : []),
                ]);
                expect(listSandboxFiles(sandbox)).toEqual(expectedFiles.sort());
            }
            expect(faultIndex).toBeGreaterThan(10);
        },
    );
});
