import type { PickedDirectory } from '../../src/ports/directoryPicker';
import type { FileStore } from '../../src/ports/fileStore';

/** Stands in for the directory that the hiker picks, in tests and in the preview. */
export async function openFileStoreDirectory(
    fileStore: FileStore,
    directoryUri: string,
): Promise<PickedDirectory> {
    await fileStore.createDirectory(directoryUri);
    const entries = await fileStore.listDirectory(directoryUri);
    return {
        existingNames: entries.map((entry) => entry.name),
        async saveFile(fileUri) {
            const copyUri = directoryUri + fileUri.slice(fileUri.lastIndexOf('/') + 1);
            await fileStore.copyFile(fileUri, copyUri);
            return {
                sizeBytes: (await fileStore.getFileSize(copyUri)) ?? 0,
                deleteFile: () => fileStore.deleteEntry(copyUri),
            };
        },
    };
}
