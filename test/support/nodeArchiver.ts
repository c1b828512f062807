import { createReadStream, createWriteStream, readdirSync, statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile as ZipReader } from 'yauzl';
import { ZipFile } from 'yazl';

import type { Archiver } from '../../src/ports/archiver';
import type { Sandbox } from './sandbox';

/** react-native-zip-archive stores without compression here, and always writes Zip64 on iOS. */
const ENTRY_OPTIONS = { compress: false, forceZip64Format: true };

/** Reads names as raw bytes, because yauzl would reject the paths that the phone's library lists. */
async function* readEntries(
    archivePath: string,
): AsyncGenerator<{ reader: ZipReader; entry: Entry; entryPath: string }> {
    const reader = await openPromise(archivePath, { decodeStrings: false });
    for await (const entry of reader.eachEntry()) {
        yield { reader, entry, entryPath: entry.fileName.toString() };
    }
}

/** yauzl does not compare checksums, and the phone's library does. */
async function* verifyChecksum(content: Readable, entry: Entry): AsyncGenerator<Buffer> {
    let checksum = 0;
    for await (const chunk of content) {
        checksum = crc32(chunk, checksum);
        yield chunk;
    }
    if (checksum !== entry.crc32) {
        throw new Error(`entry ${entry.fileName} has CRC ${checksum}, expected ${entry.crc32}`);
    }
}

/** Opens each file only when its turn comes. `addFile` would start a `stat` of all at once. */
function addSource(writer: ZipFile, sourcePath: string): void {
    const isFile = statSync(sourcePath).isFile();
    const directory = isFile ? path.dirname(sourcePath) : sourcePath;
    const entryPaths = isFile
        ? [path.basename(sourcePath)]
        : readdirSync(sourcePath, { recursive: true, encoding: 'utf8' });
    for (const entryPath of entryPaths) {
        if (statSync(path.join(directory, entryPath)).isFile()) {
            writer.addReadStreamLazy(entryPath, ENTRY_OPTIONS, (passStream) => {
                const content = createReadStream(path.join(directory, entryPath));
                passStream(
                    null,
                    content.on('error', (error) => writer.emit('error', error)),
                );
            });
        }
    }
}

export function createNodeArchiver({ resolvePath }: Sandbox): Archiver {
    let controller = new AbortController();
    let extractedFraction = 0;
    return {
        async createArchive(sourceUris, archiveUri) {
            controller = new AbortController();
            const writer = new ZipFile();
            const output = writer.outputStream as Readable;
            writer.on('error', (error) => output.destroy(error));
            sourceUris.forEach((sourceUri) => addSource(writer, resolvePath(sourceUri)));
            writer.end({ forceZip64Format: true, comment: '' });
            await pipeline(output, createWriteStream(resolvePath(archiveUri)), {
                signal: controller.signal,
            });
        },
        async listEntries(archiveUri) {
            const entries = [];
            for await (const { entry, entryPath } of readEntries(resolvePath(archiveUri))) {
                entries.push({
                    path: entryPath,
                    sizeBytes: entry.uncompressedSize,
                    isDirectory: entryPath.endsWith('/'),
                    isEncrypted: entry.isEncrypted(),
                });
            }
            return entries;
        },
        async extractEntries(archiveUri, selectedPath, directoryUri) {
            controller = new AbortController();
            extractedFraction = 0;
            const directory = resolvePath(directoryUri);
            let readCount = 0;
            for await (const { reader, entry, entryPath } of readEntries(resolvePath(archiveUri))) {
                const isSelected = `${entryPath}/`.startsWith(`${selectedPath}/`);
                if (isSelected && !entryPath.endsWith('/')) {
                    const filePath = path.join(directory, entryPath);
                    if (!filePath.startsWith(directory)) {
                        throw new Error(`entry ${entryPath} is outside ${directoryUri}`);
                    }
                    await mkdir(path.dirname(filePath), { recursive: true });
                    const content = await reader.openReadStreamPromise(entry);
                    await pipeline(verifyChecksum(content, entry), createWriteStream(filePath), {
                        signal: controller.signal,
                    });
                }
                extractedFraction = ++readCount / reader.entryCount;
            }
        },
        getExtractedFraction: async () => extractedFraction,
        cancelOperation: async () => controller.abort(),
    };
}
