import { Directory, File } from 'expo-file-system';

import { directoryPicker } from './directoryPicker';

jest.mock('expo-file-system', () => ({
    Directory: { pickDirectoryAsync: jest.fn() },
    File: class {
        size = 12;
        delete = jest.fn();

        constructor(uri) {
            this.uri = uri;
            this.name = uri.split('/').pop();
        }
    },
}));

const SOURCE_URI = 'file:///cache/backup.zip';

function pickDirectoryWith(files, copy) {
    Directory.pickDirectoryAsync.mockResolvedValue({ list: () => [...files] });
    File.prototype.copy = copy;
    return directoryPicker.pickDirectory();
}

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('%s gives null', async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

    expect(await directoryPicker.pickDirectory()).toBeNull();
});

test('a copy with an opaque URI is found and measured', async () => {
    const files = [new File('content://provider/1')];
    const directory = await pickDirectoryWith(files, async () => {
        files.push(Object.assign(new File('content://provider/2'), { size: 7 }));
    });

    expect((await directory.saveFile(SOURCE_URI)).sizeBytes).toBe(7);
});

test('a failed copy deletes its partial file', async () => {
    const files = [];
    const directory = await pickDirectoryWith(files, async () => {
        files.push(new File('file:///picked/backup.zip'));
        throw new Error('ENOSPC');
    });

    await expect(directory.saveFile(SOURCE_URI)).rejects.toThrow('ENOSPC');
    expect(files[0].delete).toHaveBeenCalled();
});

test('a failed copy keeps a file of the same name that appeared after the pick', async () => {
    const files = [];
    const earlierFile = new File('file:///picked/backup.zip');
    const directory = await pickDirectoryWith(files, async () => {
        throw new Error('Destination already exists');
    });
    files.push(earlierFile);

    await expect(directory.saveFile(SOURCE_URI)).rejects.toThrow('already exists');
    expect(earlierFile.delete).not.toHaveBeenCalled();
});
