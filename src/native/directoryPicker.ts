import { Directory, File } from 'expo-file-system';

import type { DirectoryPicker, SavedFile } from '../ports/directoryPicker';

/** The codes of `PickerCancelledException` (Android) and `FilePickingCancelledException` (iOS). */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** A `content:` URI cannot be derived from a name, so the copy is found by listing. */
async function saveFile(directory: Directory, fileUri: string): Promise<SavedFile> {
    const source = new File(fileUri);
    const existingUris = new Set(directory.list().map((entry) => entry.uri));
    const listNewFiles = (): File[] =>
        directory
            .list()
            .filter((entry): entry is File => entry instanceof File)
            .filter((file) => !existingUris.has(file.uri));
    const hasSourceName = (file: File): boolean => file.name === source.name;

    try {
        await source.copy(directory);
    } catch (error) {
        listNewFiles().find(hasSourceName)?.delete();
        throw error;
    }
    const newFiles = listNewFiles();
    // Some Android document providers have opaque URIs, which do not contain the name.
    const copy = newFiles.length === 1 ? newFiles[0] : newFiles.find(hasSourceName);
    if (!copy) {
        throw new Error('The copied file is not listed in the picked directory.');
    }
    return { sizeBytes: copy.size, deleteFile: async () => copy.delete() };
}

export const directoryPicker: DirectoryPicker = {
    async pickDirectory() {
        try {
            const directory = await Directory.pickDirectoryAsync();
            return {
                existingNames: directory.list().map((entry) => entry.name),
                saveFile: (fileUri) => saveFile(directory, fileUri),
            };
        } catch (error) {
            if (CANCELLATION_CODES.includes((error as { code: string }).code)) {
                return null;
            }
            throw error;
        }
    },
};
