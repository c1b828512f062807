import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { KeyValueStore } from '../../src/ports/keyValueStore';
import type { Sandbox } from './sandbox';

export function createNodeKeyValueStore(sandbox: Sandbox): KeyValueStore {
    const filePath = path.join(sandbox.rootDirectory, 'keyValueStore.json');
    const readItems = (): Record<string, string> =>
        existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
    return {
        getItem: async (key) => readItems()[key] ?? null,
        setItem: async (key, value) =>
            writeFileSync(filePath, JSON.stringify({ ...readItems(), [key]: value })),
        clear: async () => rmSync(filePath, { force: true }),
    };
}
