import type { BackupContents, BackupStatus, RestorePreview } from '../domain/backup/types';
import type { DeliveredFile, ExportableHike, ExportResult } from '../domain/export/types';
import type { FileDestination } from '../ports/fileDestination';
import type { PickedFile } from '../ports/filePicker';
import { createBackup, readBackupContents, readBackupStatus } from '../services/backup.service';
import {
    exportCsv,
    exportGpx,
    readExportableHikes,
    type GpxExportRequest,
} from '../services/export.service';
import { commitRestore, discardStagedRestore, stageRestore } from '../services/restore.service';
import { ALL_TAGS, createQueryFunction, journalApi, NO_TAGS, type Tag } from './api';
import { useTask, type Task } from './useTask';

const SETTINGS_TAGS: Tag[] = ['Settings'];

export const {
    useGetBackupStatusQuery,
    useGetBackupContentsQuery,
    useListExportableHikesQuery,
    useDiscardStagedRestoreMutation,
} = journalApi.injectEndpoints({
    endpoints: (build) => ({
        getBackupStatus: build.query<BackupStatus, void>({
            queryFn: createQueryFunction(readBackupStatus),
            providesTags: ALL_TAGS,
        }),
        getBackupContents: build.query<BackupContents, void>({
            queryFn: createQueryFunction(readBackupContents),
            providesTags: ['Hike', 'Route', 'Media', 'Place'],
        }),
        listExportableHikes: build.query<ExportableHike[], void>({
            queryFn: createQueryFunction(readExportableHikes),
            providesTags: ['Hike', 'Route'],
        }),
        discardStagedRestore: build.mutation<void, void>({
            queryFn: createQueryFunction(discardStagedRestore),
        }),
    }),
});

export function useBackupTask(): Task<FileDestination, DeliveredFile> {
    return useTask(createBackup, SETTINGS_TAGS);
}

export function useStageRestoreTask(): Task<PickedFile, RestorePreview> {
    return useTask(stageRestore, NO_TAGS);
}

export function useCommitRestoreTask(): Task<void, void> {
    return useTask(commitRestore, ALL_TAGS);
}

export function useGpxExportTask(): Task<GpxExportRequest, ExportResult> {
    return useTask(exportGpx, NO_TAGS);
}

export function useCsvExportTask(): Task<FileDestination, ExportResult> {
    return useTask(exportCsv, NO_TAGS);
}
