import {
    describeIssue,
    describeRecord,
    RECORD_SCHEMAS,
    SECTION_NAMES,
    type BackupHeader,
    type SectionName,
} from '../../domain/backup/records';
import { UserFacingError } from '../../domain/errors';
import {
    countBackupRecords,
    readSectionPages,
    type MediaFileSizes,
} from '../../storage/backup.repository';
import { getBackupStatus } from '../../storage/backupState.repository';
import { SCHEMA_VERSION } from '../../storage/migrations';
import { decodeRouteRecord } from '../../storage/restore.repository';
import type { ServiceContext } from '../context';
import { getSettings } from '../settings.service';
import type { ProgressReporter } from './steps';

export interface Snapshot {
    createdAt: string;
    changeCount: number;
}

/** Applies the rules of a restore, so that a backup that would be refused is never written. */
function serializeRecord(section: SectionName, record: object, index: number): string {
    const { data, error } = RECORD_SCHEMAS[section].safeParse(record);
    if (error || ('points' in data && !decodeRouteRecord(data))) {
        const fault = error ? describeIssue(error) : 'cannot be read';
        throw new UserFacingError(
            `The ${describeRecord(section, record, index)} ${fault}. Edit or delete it, then back up again.`,
        );
    }
    return `${index === 0 ? '' : ','}\n${JSON.stringify(data)}`;
}

/** Writes data.json inside one journal operation, so no write can come between two sections. */
export async function writeDataFile(
    context: ServiceContext,
    fileUri: string,
    fileSizes: MediaFileSizes,
    reportProgress: ProgressReporter,
): Promise<Snapshot> {
    const appendText = (text: string): Promise<void> =>
        context.fileStore.appendToFile(fileUri, text);
    const { units, maxHeartRateBpm } = await getSettings(context);

    return context.journal.read(async (sql) => {
        const header: BackupHeader = {
            schemaVersion: SCHEMA_VERSION,
            createdAt: new Date().toISOString(),
            settings: { units, maxHeartRateBpm },
        };
        // The sections follow inside the header's object, so its closing brace comes last.
        await appendText(JSON.stringify(header).slice(0, -1));

        const totalCount = await countBackupRecords(sql);
        let writtenCount = 0;
        for (const section of SECTION_NAMES) {
            let index = 0;
            await appendText(`,\n"${section}":[`);
            await readSectionPages(sql, section, fileSizes, async (records) => {
                await appendText(
                    records.map((record) => serializeRecord(section, record, index++)).join(''),
                );
                writtenCount += records.length;
                await reportProgress(writtenCount / totalCount);
            });
            await appendText('\n]');
        }
        await appendText('}\n');

        const { changeCount } = await getBackupStatus(sql);
        return { createdAt: header.createdAt, changeCount };
    });
}
