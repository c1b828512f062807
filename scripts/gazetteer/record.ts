import { z } from 'zod';

import { MAX_ALTITUDE_M, MAX_PLACE_NAME_LENGTH, MIN_ALTITUDE_M } from '../../src/domain/limits';
import { PLACE_KINDS, type PlaceKind } from '../../src/domain/place';
import { NAME_SEPARATOR, UNITS_PER_DEGREE } from '../../src/storage/gazetteer/format';

export interface PlaceRecord {
    /** The name, then the alternate names. */
    names: string[];
    kind: PlaceKind;
    lat: number;
    lon: number;
    altM: number | null;
}

export interface RecordFields {
    name: string;
    kind: string;
    lat: string;
    lon: string;
    altM: string;
    alternateNames: string[];
}

function buildDegreeSchema(limit: number): z.ZodType<number> {
    return z
        .string()
        .transform(parseFloat)
        .pipe(z.number().min(-limit).max(limit))
        .transform((degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE);
}

const positionSchema = z.object({
    kind: z.enum(PLACE_KINDS),
    lat: buildDegreeSchema(90),
    lon: buildDegreeSchema(180),
});

/**
 * Throws on an invalid kind or coordinate, which means that the file has another format. Returns
 * null for a place without a name that the journal could store.
 */
export function parseRecord(fields: RecordFields, location: string): PlaceRecord | null {
    const { data, error } = positionSchema.safeParse(fields);
    if (error) {
        const [{ path, message }] = error.issues;
        throw new Error(`${location}: ${path.join('.')} is invalid. ${message}`);
    }
    const names = [fields.name, ...fields.alternateNames]
        .map((name) => name.replaceAll(NAME_SEPARATOR, '/').trim())
        .filter((name) => /\p{L}/u.test(name) && name.length <= MAX_PLACE_NAME_LENGTH);
    const altM = Math.round(parseFloat(fields.altM));
    const isAltitudeValid = altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M;
    const { kind, lat, lon } = data;
    return names.length > 0 ? { names, kind, lat, lon, altM: isAltitudeValid ? altM : null } : null;
}
