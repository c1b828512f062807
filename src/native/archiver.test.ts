import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createArchiver } from './archiver';

jest.mock('react-native-zip-archive', () => ({
    NO_COMPRESSION: 0,
    cancel: jest.fn(),
    listContents: jest.fn(),
    subscribe: jest.fn(),
    unzip: jest.fn(),
    zip: jest.fn(),
}));

test('createArchive passes decoded paths and turns compression off', async () => {
    await createArchiver().createArchive(
        ['file:///My%20App/data.json', 'file:///My%20App/attachments/'],
        'file:///My%20App/backup.zip',
    );

    expect(zip).toHaveBeenCalledWith(
        ['/My App/data.json', '/My App/attachments'],
        '/My App/backup.zip',
        { compressionLevel: 0 },
    );
});

test('listEntries reports uncompressed sizes', async () => {
    const flags = { isDirectory: false, isEncrypted: false };
    listContents.mockResolvedValue([{ path: 'data.json', size: 9, compressedSize: 4, ...flags }]);

    expect(await createArchiver().listEntries('file:///backup.zip')).toEqual([
        { path: 'data.json', sizeBytes: 9, ...flags },
    ]);
});

test('a failed extraction has reported progress and removes its listener', async () => {
    const remove = jest.fn();
    subscribe.mockReturnValue({ remove });
    unzip.mockImplementation(async () => {
        subscribe.mock.calls[0][0]({ progress: 0.5, filePath: '' });
        throw new Error('ERR_CORRUPT_ARCHIVE');
    });
    const archiver = createArchiver();

    await expect(
        archiver.extractEntries('file:///a.zip', 'media', 'file:///out/'),
    ).rejects.toThrow();

    expect(unzip).toHaveBeenCalledWith('/a.zip', '/out', { entries: ['media'] });
    expect(await archiver.getExtractedFraction()).toBe(0.5);
    expect(remove).toHaveBeenCalled();
});
