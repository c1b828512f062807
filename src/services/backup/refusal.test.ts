import {
    createBackupBytes,
    editArchiveData,
    unzipFiles,
    zipFiles,
} from '../../../test/support/backup/archives';
import { dumpJournal } from '../../../test/support/backup/journalDump';
import { seedSampleJournal } from '../../../test/support/backup/sampleJournal';
import { createPickedFile, createTestContext } from '../../../test/support/testContext';
import { CancellationError, UserFacingError } from '../../domain/errors';
import { STAGING_DIRECTORY } from '../../storage/paths';
import { stageRestore } from '../restore.service';

let context;
let archive;
let files;
let mediaPath;
let originalDump;

beforeAll(async () => {
    context = createTestContext();
    const { media } = await seedSampleJournal(context);
    archive = await createBackupBytes(context);
    files = await unzipFiles(archive);
    mediaPath = `media/${media[0].id}.jpg`;
    originalDump = await dumpJournal(context);
});

afterEach(() => jest.restoreAllMocks());

/** Returns the rejection, after checking that the journal is untouched and nothing is staged. */
async function getRefusal(bytes, options) {
    const file = createPickedFile(context.sandbox, 'backup.zip', bytes);
    const error = await stageRestore(context, file, options).catch((rejection) => rejection);
    expect(await dumpJournal(context)).toEqual(originalDump);
    const stagingUri = context.fileStore.documentDirectoryUri + STAGING_DIRECTORY;
    expect(await context.fileStore.hasDirectory(stagingUri)).toBe(false);
    return error;
}

async function expectRefusal(bytes, message) {
    const error = await getRefusal(bytes);
    expect(error).toBeInstanceOf(UserFacingError);
    expect(error.message).toContain(message);
}

function replaceBytes(bytes, oldText, newText) {
    return Buffer.from(bytes.toString('latin1').replaceAll(oldText, newText), 'latin1');
}

/** yazl refuses to write such a path, so a placeholder of the same length is replaced. */
async function addEntryAt(entryPath) {
    const placeholder = 'Z'.repeat(entryPath.length);
    return replaceBytes(await zipFiles({ ...files, [placeholder]: 'x' }), placeholder, entryPath);
}

test.each([
    ['an empty file', () => '', 'not a zip archive'],
    ['a text file', () => '<gpx></gpx>', 'not a zip archive'],
    ['a truncated archive', () => archive.subarray(0, archive.length - 200), 'cut short'],
    ['an archive without data.json', () => zipFiles({ 'a.txt': 'a' }), 'has no data.json'],
    ['foreign JSON', () => zipFiles({ 'data.json': '[{"schemaVersion":1}]' }), 'another app'],
    ['malformed JSON', () => zipFiles({ 'data.json': '{schemaVersion' }), 'not valid JSON'],
    [
        'truncated JSON',
        () => zipFiles({ ...files, 'data.json': files['data.json'].subarray(0, -30) }),
        'data.json is cut short',
    ],
    [
        'two backups in one archive',
        () => zipFiles({ ...files, 'older/data.json': files['data.json'] }),
        'more than one',
    ],
    [
        'a checksum mismatch',
        () => replaceBytes(archive, 'media content 1', 'media content X'),
        'could not be unpacked',
    ],
    [
        'a missing media file',
        () => zipFiles(Object.fromEntries(Object.entries(files).filter(([n]) => n !== mediaPath))),
        '.jpg” is missing',
    ],
    ['a wrong-sized media file', () => zipFiles({ ...files, [mediaPath]: 'x' }), 'wrong size'],
    ['a parent path', () => addEntryAt('media/../../outside.jpg'), 'points outside'],
    ['a backslash parent path', () => addEntryAt('..\\outside.jpg'), 'points outside'],
    ['an absolute path', () => addEntryAt('/outside.jpg'), 'points outside'],
])('%s is refused', async (_name, createBytes, message) => {
    await expectRefusal(await createBytes(), message);
});

test.each([
    [
        'a zero duration',
        (data) => (data.hikes[1].durationSec = 0),
        'walk” has an invalid “duration',
    ],
    [
        'an empty title',
        (data) => (data.hikes[1].title = ''),
        'hike number 2 has an invalid “title”',
    ],
    ['a local time', (data) => (data.hikes[0].startAt = '2025-05-14 08:00'), 'invalid “startAt”'],
    ['a latitude of 91', (data) => (data.places[0].lat = 91), 'invalid “lat”'],
    ['an unknown kind', (data) => (data.places[0].kind = 'castle'), 'invalid “kind”'],
    ['a null record', (data) => data.media.push(null), 'number 4 is not readable'],
    ['a path as a file name', (data) => (data.media[0].fileName = '../x'), 'invalid “fileName”'],
    ['unknown units', (data) => (data.settings.units = 'feet'), 'invalid “settings.units”'],
    ['a missing section', (data) => delete data.hikePlaces, 'no list of “hikePlaces”'],
    ['a duplicate hike', (data) => data.hikes.push(data.hikes[0]), 'a hike is listed twice'],
    ['an undecodable route', (data) => (data.routes[0].points = 'AAAA'), 'points of a route'],
    ['a wrong pointCount', (data) => data.routes[0].pointCount++, 'points of a route'],
    ['a dangling route', (data) => (data.routes[0].hikeId = 'x'), 'a route refers to a hike'],
    ['dangling media', (data) => data.hikes.pop(), 'a photo or video refers to a hike'],
    ['a dangling link', (data) => (data.places = []), 'refers to a place'],
    ['a dangling cover', (data) => (data.hikes[0].coverMediaId = 'x'), 'a hike refers to a photo'],
    [
        'a cover of another hike',
        (data) => (data.hikes[1].coverMediaId = data.hikes[0].coverMediaId),
        'belongs to another hike',
    ],
])('data.json with %s is refused', async (_name, editData, message) => {
    await expectRefusal(await editArchiveData(archive, editData), message);
});

test('a newer schemaVersion is reported even after records that this version cannot read', async () => {
    const dataText = JSON.stringify({ hikes: [{ name: 'A new shape' }], schemaVersion: 2 });

    await expectRefusal(
        await zipFiles({ 'data.json': dataText }),
        'Backup made by a newer version',
    );
});

test('an unpacked size beyond the free space is refused before extraction', async () => {
    const bytes = await zipFiles({ ...files, 'media/large.mp4': Buffer.alloc(5_000_000) });
    jest.spyOn(context.fileStore, 'getFreeSpaceBytes').mockResolvedValue(52_000_000);
    const extractEntries = jest.spyOn(context.archiver, 'extractEntries');

    await expectRefusal(bytes, 'Not enough storage. This needs 55 MB');
    expect(extractEntries).not.toHaveBeenCalled();
});

test('an archive with a password is refused', async () => {
    jest.spyOn(context.archiver, 'listEntries').mockResolvedValue([
        { path: 'data.json', sizeBytes: 10, isDirectory: false, isEncrypted: true },
    ]);

    await expectRefusal(archive, 'has a password');
});

test.each(['Opening the archive', 'Unpacking photos and videos', 'Checking every hike'])(
    'cancelling during "%s" leaves nothing behind',
    async (cancelledLabel) => {
        const controller = new AbortController();
        const onProgress = ({ label }) => label === cancelledLabel && controller.abort();

        const error = await getRefusal(archive, { signal: controller.signal, onProgress });

        expect(error).toBeInstanceOf(CancellationError);
    },
);
