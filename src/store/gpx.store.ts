import type { GpxFileReview, GpxHike, GpxImportResult, GpxSelection } from '../domain/gpx/review';
import type { PickedFile } from '../ports/filePicker';
import { attachGpxRoute, importGpxSelection } from '../services/gpxImport.service';
import { reviewGpxFiles } from '../services/gpxReview.service';
import { IMPORT_TAGS, NO_TAGS } from './api';
import { useTask, type Task } from './useTask';

export function useReviewGpxFilesTask(): Task<PickedFile[], GpxFileReview[]> {
    return useTask(reviewGpxFiles, NO_TAGS);
}

export function useImportGpxSelectionTask(): Task<GpxSelection, GpxImportResult> {
    return useTask(importGpxSelection, IMPORT_TAGS);
}

export function useAttachGpxRouteTask(): Task<{ hikeId: string; hike: GpxHike }, void> {
    return useTask(attachGpxRoute, IMPORT_TAGS);
}
