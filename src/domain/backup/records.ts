import { z } from 'zod';

import { HIKE_SOURCES } from '../hike';
import {
    MAX_ALTITUDE_M,
    MAX_DISTANCE_M,
    MAX_DURATION_SEC,
    MAX_NOTES_LENGTH,
    MAX_PLACE_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_ALTITUDE_M,
} from '../limits';
import { PLACE_KINDS } from '../place';

export const DATA_FILE_NAME = 'data.json';
export const MEDIA_ENTRY_PATH = 'media';

/** Counts code points, the most lenient reading of a limit in characters. */
function createTextSchema(maxLength: number): z.ZodString {
    return z.string().refine((text) => text.length <= maxLength || [...text].length <= maxLength);
}

/** These values become part of file names, so they can hold no path. */
const identifier = z.string().regex(/^[\w-][\w.-]{0,127}$/);
/** SQL compares timestamps as text, so only the form of `Date.toISOString()` is valid. */
const timestamp = z.iso.datetime({ precision: 3 });
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const count = z.int().nonnegative();
const amount = z.number().nonnegative();
const notes = createTextSchema(MAX_NOTES_LENGTH);

/** The arrays of data.json, in the order in which a backup writes them. */
export const RECORD_SCHEMAS = {
    places: z.object({
        id: identifier,
        name: createTextSchema(MAX_PLACE_NAME_LENGTH).min(1),
        kind: z.enum(PLACE_KINDS),
        lat: latitude,
        lon: longitude,
        altM: z.number().min(MIN_ALTITUDE_M).max(MAX_ALTITUDE_M).nullable(),
        notes,
        providerId: z.string().nullable(),
        createdAt: timestamp,
    }),
    hikes: z.object({
        id: identifier,
        title: createTextSchema(MAX_TITLE_LENGTH).min(1),
        startAt: timestamp,
        durationSec: z.int().positive().max(MAX_DURATION_SEC),
        movingTimeSec: count.nullable(),
        distanceM: amount.max(MAX_DISTANCE_M).nullable(),
        ascentM: amount.nullable(),
        descentM: amount.nullable(),
        maxAltM: z.number().nullable(),
        avgHr: count.nullable(),
        maxHr: count.nullable(),
        energyKcal: amount.nullable(),
        notes,
        source: z.enum(HIKE_SOURCES),
        healthWorkoutId: z.string().nullable(),
        importFingerprint: z.string().nullable(),
        edited: z.boolean(),
        coverMediaId: identifier.nullable(),
        createdAt: timestamp,
        updatedAt: timestamp,
    }),
    routes: z.object({
        hikeId: identifier,
        pointCount: z.int().positive(),
        points: z.string(),
    }),
    media: z.object({
        id: identifier,
        hikeId: identifier,
        type: z.enum(['photo', 'video']),
        fileName: identifier,
        /** The size of the file in the archive, or null when the journal had already lost it. */
        archivedSizeBytes: count.nullable(),
        sizeBytes: count,
        contentHash: z.string(),
        width: z.int(),
        height: z.int(),
        durationSec: amount.nullable(),
        takenAt: timestamp.nullable(),
        takenAtLocal: z.iso.datetime({ local: true, precision: 0 }).nullable(),
        lat: latitude.nullable(),
        lon: longitude.nullable(),
        addedAt: timestamp,
    }),
    hikePlaces: z.object({ hikeId: identifier, placeId: identifier, reached: z.boolean() }),
    dismissedSuggestions: z.object({
        hikeId: identifier,
        name: z.string(),
        lat: latitude,
        lon: longitude,
    }),
};

export const HEADER_SCHEMA = z.object({
    schemaVersion: z.int().positive(),
    createdAt: timestamp,
    settings: z.object({
        units: z.enum(['metric', 'imperial']),
        maxHeartRateBpm: z.int().positive().nullable(),
    }),
});

export type BackupHeader = z.infer<typeof HEADER_SCHEMA>;
export type SectionName = keyof typeof RECORD_SCHEMAS;
export type BackupRecord<Section extends SectionName> = z.infer<(typeof RECORD_SCHEMAS)[Section]>;

export const SECTION_NAMES = Object.keys(RECORD_SCHEMAS) as SectionName[];

/** How a message to the hiker names one record of each section. */
export const RECORD_LABELS: Record<SectionName, string> = {
    places: 'place',
    hikes: 'hike',
    routes: 'route',
    media: 'photo or video',
    hikePlaces: 'link to a place',
    dismissedSuggestions: 'dismissed suggestion',
};

/** Names a record for the hiker, by its title or name when it has one: `hike “Ridge loop”`. */
export function describeRecord(section: SectionName, record: unknown, index: number): string {
    const { title, name = title } = (record ?? {}) as { title?: unknown; name?: unknown };
    return typeof name === 'string' && name
        ? `${RECORD_LABELS[section]} “${name.slice(0, MAX_TITLE_LENGTH)}”`
        : `${RECORD_LABELS[section]} number ${index + 1}`;
}

/** Completes a sentence about a record: `has an invalid “durationSec”`. */
export function describeIssue(error: z.ZodError): string {
    const fieldPath = error.issues[0].path.join('.');
    return fieldPath ? `has an invalid “${fieldPath}”` : 'is not readable';
}
