import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { ServiceAdapters } from '../../src/ports/adapters';
import type { PickedFile } from '../../src/ports/filePicker';
import { createServiceContext, type ServiceContext } from '../../src/services/context';
import { createNodeAdapters } from './nodeAdapters';
import { closeNodeDatabases } from './nodeDatabase';
import { createMemoryPlaceIndex } from './nodePlaceIndex';
import { createSandbox, type Sandbox } from './sandbox';

export interface TestContext extends ServiceContext {
    sandbox: Sandbox;
}

const seedPlaceIndex = createMemoryPlaceIndex();
const temporaryDirectories: string[] = [];

export function createTemporaryDirectory(): string {
    const directory = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'ridgebook-')));
    temporaryDirectories.push(directory);
    return directory;
}

/** Jest calls this after each test file. A script calls it before it exits. */
export async function deleteTemporaryDirectories(): Promise<void> {
    for (const directory of temporaryDirectories.splice(0)) {
        await closeNodeDatabases(directory);
        rmSync(directory, { recursive: true, force: true });
    }
}

/** Returns a fresh install. Passing the `sandbox` of an earlier context restarts that app. */
export function createTestContext(
    overrides: Partial<ServiceAdapters> = {},
    sandbox = createSandbox(createTemporaryDirectory()),
): TestContext {
    const adapters = { ...createNodeAdapters(sandbox), placeIndex: seedPlaceIndex, ...overrides };
    return { ...createServiceContext(adapters), sandbox };
}

/** Writes a file outside the app's own directories, as the system picker would offer it. */
export function createPickedFile(
    sandbox: Sandbox,
    name: string,
    content: string | Uint8Array,
): PickedFile {
    const directory = path.join(sandbox.rootDirectory, 'external');
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, name), content);
    return {
        name,
        uri: `${sandbox.rootUri}external/${encodeURIComponent(name)}`,
        sizeBytes: Buffer.byteLength(content),
    };
}
