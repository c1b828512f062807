import type { PickedFile } from '../../src/ports/filePicker';
import type { Device } from '../device';

interface ChooserOptions {
    allowsMultiple: boolean;
    /** The `accept` attribute of the file input. */
    accept?: string;
}

/** Opens the browser's file chooser. Resolves with an empty list when it is cancelled. */
export function openFileChooser({ allowsMultiple, accept = '' }: ChooserOptions): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: allowsMultiple,
        accept,
    });
    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve([...(input.files ?? [])]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

/** Copies a browser file into a new directory under `directoryUri` on the device. */
export async function uploadFile(file: File, directoryUri: string): Promise<PickedFile> {
    const uri = `${directoryUri}${crypto.randomUUID()}/${encodeURIComponent(file.name)}`;
    const response = await fetch(uri, { method: 'PUT', body: file });
    if (!response.ok) {
        throw new Error(await response.text());
    }
    return { name: file.name, uri, sizeBytes: file.size };
}

export async function chooseFiles(device: Device, options: ChooserOptions): Promise<PickedFile[]> {
    const files = await openFileChooser(options);
    return Promise.all(files.map((file) => uploadFile(file, `${device.rootUri}external/`)));
}

/** Saves a file of the device as a browser download. */
export async function downloadFile(fileUri: string): Promise<void> {
    const content = await (await fetch(fileUri)).blob();
    const fileName = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
    Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(content),
        download: fileName,
    }).click();
}
