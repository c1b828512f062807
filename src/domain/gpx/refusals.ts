import { formatInteger } from '../format';

export const MAX_FILE_BYTES = 100_000_000;
export const MAX_POINT_COUNT = 1_000_000;
export const MAX_TRACK_COUNT = 5000;

/** Why a file is refused. The file's name is shown beside the message. */
export const REFUSALS = {
    unreadable: 'This file could not be opened. If it is in cloud storage, download it first.',
    empty: 'This file is empty.',
    notGpx: 'This is not a GPX file. Export the hike as GPX and try again.',
    compressed: 'This is a compressed file, not a GPX file. Unzip it and choose the GPX file.',
    truncated: 'This file is truncated: it ends too early. Export or download it again.',
    damaged: 'This file is damaged: its XML is not well-formed. Export or download it again.',
    noContent: 'This file has no track, route or waypoint.',
    tooLarge: `This file is larger than the limit of ${MAX_FILE_BYTES / 1e6} MB.`,
    tooManyPoints: `This file has more than the limit of ${formatInteger(MAX_POINT_COUNT)} points.`,
    tooManyTracks: `This file has more than the limit of ${formatInteger(MAX_TRACK_COUNT)} tracks.`,
};
