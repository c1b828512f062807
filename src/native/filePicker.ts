import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../ports/filePicker';

export const filePicker: FilePicker = {
    async pickFiles({ allowsMultiple }) {
        // Providers disagree on the MIME types of GPX and zip files, so the content decides.
        const result = await getDocumentAsync({
            multiple: allowsMultiple,
            copyToCacheDirectory: false,
        });
        return (result.assets ?? []).map(({ name, uri, size }) => ({
            name,
            uri,
            sizeBytes: size ?? null,
        }));
    },
};
