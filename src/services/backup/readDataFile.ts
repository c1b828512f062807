import { createDataParser, type DataItem } from '../../domain/backup/dataParser';
import { ForeignArchiveError, NewerBackupError } from '../../domain/backup/errors';
import { DATA_FILE_NAME, HEADER_SCHEMA } from '../../domain/backup/records';
import type { TaskOptions } from '../../domain/progress';
import { SCHEMA_VERSION } from '../../storage/migrations';
import type { ServiceContext } from '../context';
import { startStep, type ProgressReporter } from './steps';

const CHUNK_SIZE_BYTES = 64 * 1024;

/** Passes each item of data.json to `visitItem`, until it returns 'stop'. */
export async function readDataFile(
    { fileStore }: ServiceContext,
    dataUri: string,
    visitItem: (item: DataItem) => Promise<'stop' | void>,
    reportProgress: ProgressReporter,
): Promise<void> {
    const sizeBytes = (await fileStore.getFileSize(dataUri)) ?? 0;
    const parser = createDataParser();
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
        const chunk = await fileStore.readBytes(dataUri, offset, CHUNK_SIZE_BYTES);
        for (const item of parser.parseChunk(chunk)) {
            if ((await visitItem(item)) === 'stop') {
                return;
            }
        }
        await reportProgress((offset + chunk.length) / sizeBytes);
    }
    parser.finishParsing();
}

/** Runs before any record is validated, because a newer version's records may look invalid. */
export async function checkSchemaVersion(
    context: ServiceContext,
    dataUri: string,
    options: TaskOptions,
): Promise<void> {
    let storedValue: unknown;
    await readDataFile(
        context,
        dataUri,
        async ({ type, name, value }) => {
            if (type === 'property' && name === 'schemaVersion') {
                storedValue = value;
                return 'stop';
            }
        },
        startStep('Checking the version', options),
    );
    const { data: schemaVersion } = HEADER_SCHEMA.shape.schemaVersion.safeParse(storedValue);
    if (schemaVersion === undefined) {
        throw new ForeignArchiveError(`its ${DATA_FILE_NAME} comes from another app`);
    }
    if (schemaVersion > SCHEMA_VERSION) {
        throw new NewerBackupError();
    }
}
