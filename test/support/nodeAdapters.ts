import { createHash, randomUUID } from 'node:crypto';

import { createFakeHealthSource } from '../../dev/health/fakeHealthSource';
import type { ServiceAdapters } from '../../src/ports/adapters';
import { createNodeArchiver } from './nodeArchiver';
import { createNodeDatabaseDriver } from './nodeDatabase';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeKeyValueStore } from './nodeKeyValueStore';
import { createNodePlaceIndex } from './nodePlaceIndex';
import { createNodeThumbnailRenderer } from './nodeThumbnailRenderer';
import type { Sandbox } from './sandbox';

/** The service ports on real files, for tests, scripts and the preview's device server. */
export function createNodeAdapters(sandbox: Sandbox): ServiceAdapters {
    return {
        archiver: createNodeArchiver(sandbox),
        databaseDriver: createNodeDatabaseDriver(sandbox),
        documentInbox: { deleteCopies: async () => undefined },
        fileStore: createNodeFileStore(sandbox),
        healthSource: createFakeHealthSource(),
        keyValueStore: createNodeKeyValueStore(sandbox),
        placeIndex: createNodePlaceIndex(sandbox),
        systemBackup: { excludeAppData: async () => undefined },
        thumbnailRenderer: createNodeThumbnailRenderer(sandbox),
        computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
        generateId: randomUUID,
    };
}
