import { DamagedBackupError } from '../../domain/backup/errors';
import {
    DATA_FILE_NAME,
    describeIssue,
    describeRecord,
    HEADER_SCHEMA,
    RECORD_SCHEMAS,
    SECTION_NAMES,
    type BackupHeader,
    type BackupRecord,
    type SectionName,
} from '../../domain/backup/records';
import type { SqlExecutor } from '../../ports/database';
import {
    deferReferenceChecks,
    insertBackupRecord,
    rejectDanglingRecords,
} from '../../storage/restore.repository';
import type { ServiceContext } from '../context';
import { readDataFile } from './readDataFile';
import type { ProgressReporter } from './steps';

interface RecordSource {
    dataUri: string;
    mediaDirectoryUri: string;
}

interface LoadedBackup {
    header: BackupHeader;
    /** The media whose file was already missing when the backup was made. */
    lostMediaCount: number;
}

function isSectionName(name: string): name is SectionName {
    return SECTION_NAMES.includes(name as SectionName);
}

function parseRecord(
    section: SectionName,
    value: unknown,
    index: number,
): BackupRecord<SectionName> {
    const { data, error } = RECORD_SCHEMAS[section].safeParse(value);
    if (error) {
        throw new DamagedBackupError(
            `${describeRecord(section, value, index)} ${describeIssue(error)}`,
        );
    }
    return data;
}

/** A missing section is damage: reading it as empty would replace the journal with less. */
function parseHeader(properties: Map<string, unknown>): BackupHeader {
    const missingSection = SECTION_NAMES.find((section) => !Array.isArray(properties.get(section)));
    if (missingSection) {
        throw new DamagedBackupError(`${DATA_FILE_NAME} has no list of “${missingSection}”`);
    }
    const { data, error } = HEADER_SCHEMA.safeParse(Object.fromEntries(properties));
    if (error) {
        throw new DamagedBackupError(`${DATA_FILE_NAME} ${describeIssue(error)}`);
    }
    return data;
}

async function verifyMediaFile(
    { fileStore }: ServiceContext,
    mediaDirectoryUri: string,
    { type, fileName, archivedSizeBytes }: BackupRecord<'media'>,
): Promise<void> {
    const sizeBytes = await fileStore.getFileSize(mediaDirectoryUri + fileName);
    if (sizeBytes !== archivedSizeBytes) {
        const fault = sizeBytes === null ? 'is missing' : 'has the wrong size';
        throw new DamagedBackupError(`the ${type} “${fileName}” ${fault}`);
    }
}

/** Validates data.json and inserts its records, in the caller's transaction on an empty journal. */
export async function loadRecords(
    context: ServiceContext,
    sql: SqlExecutor,
    { dataUri, mediaDirectoryUri }: RecordSource,
    reportProgress: ProgressReporter,
): Promise<LoadedBackup> {
    const properties = new Map<string, unknown>();
    let lostMediaCount = 0;
    await deferReferenceChecks(sql);
    await readDataFile(
        context,
        dataUri,
        async (item) => {
            if (item.type === 'property') {
                properties.set(item.name, item.value);
            } else if (isSectionName(item.name)) {
                const record = parseRecord(item.name, item.value, item.index);
                if ('archivedSizeBytes' in record) {
                    if (record.archivedSizeBytes === null) {
                        lostMediaCount++;
                    } else {
                        await verifyMediaFile(context, mediaDirectoryUri, record);
                    }
                }
                await insertBackupRecord(sql, item.name, record);
            }
        },
        reportProgress,
    );
    const header = parseHeader(properties);
    await rejectDanglingRecords(sql);
    return { header, lostMediaCount };
}
