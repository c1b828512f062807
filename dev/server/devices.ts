import memoize from 'lodash/memoize';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import { createServiceContext } from '../../src/services/context';
import { createNodeAdapters } from '../../test/support/nodeAdapters';
import { closeNodeDatabases } from '../../test/support/nodeDatabase';
import { readPhotoMetadata } from '../../test/support/nodeMediaFiles';
import { createSandbox, type Sandbox } from '../../test/support/sandbox';
import { SEEDS, type SeedName } from './seeds';

export interface ServerDevice {
    sandbox: Sandbox;
    /** The Node adapters and the open database connections, by name. */
    ports: Record<string, object>;
}

export interface DeviceRegistry {
    /** Creates the device from `seed` if it is new, and closes its connections otherwise. */
    startDevice(deviceId: string, seed: SeedName): Promise<void>;
    getDevice(deviceId: string, rootUri: string): ServerDevice;
}

function createServerDevice(sandbox: Sandbox): ServerDevice {
    const adapters = createNodeAdapters(sandbox);
    const ports: Record<string, object> = { ...adapters };
    ports.photos = { readPhotoMetadata: (uri: string) => readPhotoMetadata(sandbox, uri) };
    ports.connections = {
        // A connection cannot be sent, so it becomes a port named after its file.
        async openDatabase(directoryUri: string, fileName: string) {
            ports[directoryUri + fileName] = await adapters.databaseDriver.openDatabase(
                directoryUri,
                fileName,
            );
            return directoryUri + fileName;
        },
    };
    return { sandbox, ports };
}

export function createDeviceRegistry(dataDirectory: string): DeviceRegistry {
    const buildTemplate = memoize(async (seed: SeedName) => {
        const directory = path.join(dataDirectory, `template-${seed}`);
        await SEEDS[seed](createServiceContext(createNodeAdapters(createSandbox(directory))));
        await closeNodeDatabases(directory);
        return directory;
    });
    const getDevice = memoize((deviceId: string, rootUri: string) =>
        createServerDevice(createSandbox(path.join(dataDirectory, deviceId), rootUri)),
    );
    return {
        async startDevice(deviceId, seed) {
            const directory = path.join(dataDirectory, deviceId);
            if (existsSync(directory)) {
                await closeNodeDatabases(directory);
                // The cached adapters hold the gazetteer connection that was just closed.
                getDevice.cache.delete(deviceId);
            } else {
                const partialDirectory = await fs.mkdtemp(path.join(dataDirectory, 'partial-'));
                await fs.cp(await buildTemplate(seed), partialDirectory, { recursive: true });
                await fs.rename(partialDirectory, directory);
            }
        },
        getDevice,
    };
}
