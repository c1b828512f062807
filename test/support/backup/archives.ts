import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { ZipFile } from 'yazl';

import type { FileDestination } from '../../../src/ports/fileDestination';
import { createBackup } from '../../../src/services/backup.service';
import { commitRestore, stageRestore } from '../../../src/services/restore.service';
import { openFileStoreDirectory } from '../fileStoreDirectory';
import { createPickedFile, type TestContext } from '../testContext';

type ArchiveFiles = Record<string, Buffer | string>;

export function getSavedDirectoryUri({ sandbox }: Pick<TestContext, 'sandbox'>): string {
    return `${sandbox.rootUri}external/saved/`;
}

export async function pickDestination(context: TestContext): Promise<FileDestination> {
    const directory = await openFileStoreDirectory(
        context.fileStore,
        getSavedDirectoryUri(context),
    );
    return { type: 'directory', directory };
}

export function getSavedFilePath(context: Pick<TestContext, 'sandbox'>, fileName: string): string {
    return context.sandbox.resolvePath(getSavedDirectoryUri(context) + fileName);
}

export async function createBackupBytes(context: TestContext): Promise<Buffer> {
    const { fileName } = await createBackup(context, await pickDestination(context));
    return readFileSync(getSavedFilePath(context, fileName));
}

export async function restoreBackupBytes(context: TestContext, archive: Buffer): Promise<void> {
    await stageRestore(context, createPickedFile(context.sandbox, 'backup.zip', archive));
    await commitRestore(context);
}

export async function unzipFiles(archive: Buffer): Promise<ArchiveFiles> {
    const files: ArchiveFiles = {};
    const reader = await fromBufferPromise(archive);
    for await (const entry of reader.eachEntry()) {
        files[entry.fileName] = await buffer(await reader.openReadStreamPromise(entry));
    }
    return files;
}

/** Compresses and uses no Zip64, as a desktop tool does. */
export function zipFiles(files: ArchiveFiles): Promise<Buffer> {
    const writer = new ZipFile();
    for (const [entryPath, content] of Object.entries(files)) {
        writer.addBuffer(Buffer.from(content), entryPath);
    }
    writer.end();
    return buffer(writer.outputStream);
}

/** Returns a copy of the archive after `editData` has changed its parsed data.json in place. */
export async function editArchiveData(
    archive: Buffer,
    editData: (data: Record<string, unknown>) => void,
): Promise<Buffer> {
    const files = await unzipFiles(archive);
    const data = JSON.parse(files['data.json'].toString());
    editData(data);
    return zipFiles({ ...files, 'data.json': JSON.stringify(data) });
}
