import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '../ports/fileStore';

/** Returns the existing directory at `uri`, or else a file, which may not exist. */
function getEntry(uri: string): Directory | File {
    const directory = new Directory(uri);
    return directory.exists || uri.endsWith('/') ? directory : new File(uri);
}

export function createFileStore(): FileStore {
    return {
        documentDirectoryUri: Paths.document.uri,
        cacheDirectoryUri: Paths.cache.uri,
        getFreeSpaceBytes: async () => Paths.availableDiskSpace ?? null,
        async getFileSize(fileUri) {
            const file = new File(fileUri);
            return file.exists ? file.size : null;
        },
        hasDirectory: async (directoryUri) => new Directory(directoryUri).exists,
        async listDirectory(directoryUri) {
            const directory = new Directory(directoryUri);
            return (directory.exists ? directory.list() : []).map((entry) => ({
                name: entry.name,
                isDirectory: entry instanceof Directory,
                sizeBytes: entry instanceof File ? entry.size : 0,
            }));
        },
        // `Directory.list` is synchronous, and only the legacy module lists on another thread.
        listEntryNames: async (directoryUri) =>
            new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [],
        async createDirectory(directoryUri) {
            new Directory(directoryUri).create({ intermediates: true, idempotent: true });
        },
        async readBytes(fileUri, offset, byteCount) {
            const handle = new File(fileUri).open(FileMode.ReadOnly);
            try {
                const readableCount = Math.min(byteCount, (handle.size ?? 0) - offset);
                if (readableCount <= 0) {
                    return new Uint8Array(0);
                }
                handle.offset = offset;
                return handle.readBytes(readableCount);
            } finally {
                handle.close();
            }
        },
        async appendToFile(fileUri, content) {
            new File(fileUri).write(content, { append: true });
        },
        copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
        async moveEntry(sourceUri, targetUri) {
            // Given an existing directory as the target, the library would move the source into it.
            if (getEntry(targetUri).exists) {
                throw new Error('moveEntry: targetUri already exists.');
            }
            const source = getEntry(sourceUri);
            await source.move(
                source instanceof Directory ? new Directory(targetUri) : new File(targetUri),
            );
        },
        async deleteEntry(uri) {
            const entry = getEntry(uri);
            if (entry.exists) {
                entry.delete();
            }
        },
    };
}
