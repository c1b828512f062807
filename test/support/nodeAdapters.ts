import { randomUUID } from 'node:crypto';

import type { ServiceAdapters } from '../../src/ports/adapters';
import { createFakePlaceIndex } from './fakePlaceIndex';
import { createNodeArchiver } from './nodeArchiver';
import { createNodeDatabaseDriver } from './nodeDatabase';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeKeyValueStore } from './nodeKeyValueStore';
import type { Sandbox } from './sandbox';

/** The service ports on real files, for tests, scripts and the preview's device server. */
export function createNodeAdapters(sandbox: Sandbox): ServiceAdapters {
    return {
        archiver: createNodeArchiver(sandbox),
        databaseDriver: createNodeDatabaseDriver(sandbox),
        fileStore: createNodeFileStore(sandbox),
        keyValueStore: createNodeKeyValueStore(sandbox),
        placeIndex: createFakePlaceIndex(),
        generateId: randomUUID,
    };
}
