import type { DirectoryPicker } from '../../src/ports/directoryPicker';
import type { FileStore } from '../../src/ports/fileStore';
import { openFileStoreDirectory } from '../../test/support/fileStoreDirectory';
import { downloadFile } from './browserFiles';

/** Always picks `directoryUri` on the device, and also downloads each file that is saved there. */
export function createPreviewDirectoryPicker(
    fileStore: FileStore,
    directoryUri: string,
): DirectoryPicker {
    return {
        async pickDirectory() {
            const directory = await openFileStoreDirectory(fileStore, directoryUri);
            return {
                ...directory,
                async saveFile(fileUri) {
                    const savedFile = await directory.saveFile(fileUri);
                    await downloadFile(fileUri);
                    return savedFile;
                },
            };
        },
    };
}
