import { constants, existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { FileStore } from '../../src/ports/fileStore';
import type { Sandbox } from './sandbox';

export function createNodeFileStore({ rootDirectory, rootUri, resolvePath }: Sandbox): FileStore {
    return {
        documentDirectoryUri: `${rootUri}documents/`,
        cacheDirectoryUri: `${rootUri}cache/`,
        async getFreeSpaceBytes() {
            const { bavail, bsize } = await fs.statfs(rootDirectory);
            return bavail * bsize;
        },
        async getFileSize(fileUri) {
            const stats = statSync(resolvePath(fileUri), { throwIfNoEntry: false });
            return stats?.isFile() ? stats.size : null;
        },
        async hasDirectory(directoryUri) {
            const stats = statSync(resolvePath(directoryUri), { throwIfNoEntry: false });
            return stats?.isDirectory() ?? false;
        },
        async listDirectory(directoryUri) {
            const directory = resolvePath(directoryUri);
            const names = existsSync(directory) ? await fs.readdir(directory) : [];
            return names.flatMap((name) => {
                const stats = statSync(path.join(directory, name), { throwIfNoEntry: false });
                const isDirectory = stats?.isDirectory() ?? false;
                return stats
                    ? [{ name, isDirectory, sizeBytes: isDirectory ? 0 : stats.size }]
                    : [];
            });
        },
        async listEntryNames(directoryUri) {
            const directory = resolvePath(directoryUri);
            return existsSync(directory) ? fs.readdir(directory) : [];
        },
        async createDirectory(directoryUri) {
            await fs.mkdir(resolvePath(directoryUri), { recursive: true });
        },
        async readBytes(fileUri, offset, byteCount) {
            const file = await fs.open(resolvePath(fileUri));
            try {
                const bytes = new Uint8Array(byteCount);
                const { bytesRead } = await file.read(bytes, 0, byteCount, offset);
                return bytes.subarray(0, bytesRead);
            } finally {
                await file.close();
            }
        },
        appendToFile: async (fileUri, content) => fs.appendFile(resolvePath(fileUri), content),
        copyFile: async (sourceUri, targetUri) =>
            fs.copyFile(resolvePath(sourceUri), resolvePath(targetUri), constants.COPYFILE_EXCL),
        async moveEntry(sourceUri, targetUri) {
            if (existsSync(resolvePath(targetUri))) {
                throw new Error(`targetUri ${targetUri} already exists`);
            }
            await fs.rename(resolvePath(sourceUri), resolvePath(targetUri));
        },
        deleteEntry: async (uri) => fs.rm(resolvePath(uri), { recursive: true, force: true }),
    };
}
