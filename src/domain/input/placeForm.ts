import { z } from 'zod';

import { formatCoordinate } from '../format';
import type { Coordinate } from '../geo';
import { MAX_PLACE_NAME_LENGTH } from '../limits';
import type { Place, PlaceKind } from '../place';
import type { UnitSystem } from '../settings';
import { parseCoordinateInput } from './coordinate';
import { acceptInput, createFieldSchema } from './fieldSchema';
import { formatFigureInput, parseFigureInput } from './figure';
import { getAltitudeFormat } from './hikeForm';
import type { ParseResult } from './parseResult';
import { parseNameInput, parseNotesInput } from './text';

interface PlaceFormValues {
    name: string;
    kind: PlaceKind;
    coordinate: string;
    altM: string;
    notes: string;
}

/** The fields that the hiker changed. For a new place, that is every field. */
export type PlaceChanges = Partial<
    Pick<Place, 'name' | 'kind' | 'altM' | 'notes'> & { coordinate: Coordinate }
>;

/** A saved place, or what is already known about a new one. */
export type PlaceDraft = Partial<Place>;

export function getPlaceFormValues(
    { name, kind, lat, lon, altM, notes }: PlaceDraft,
    units: UnitSystem,
): PlaceFormValues {
    return {
        name: name ?? '',
        kind: kind ?? 'summit',
        coordinate: lat === undefined || lon === undefined ? '' : formatCoordinate({ lat, lon }),
        altM: formatFigureInput(altM ?? null, getAltitudeFormat(units)),
        notes: notes ?? '',
    };
}

function parsePlaceNameInput(input: string): ParseResult<string> {
    return parseNameInput(input, MAX_PLACE_NAME_LENGTH, 'Give this place a name.');
}

/** `savedValues` is undefined for a new place. */
export function createPlaceFormSchema(
    units: UnitSystem,
    savedValues?: PlaceFormValues,
): z.ZodType<PlaceChanges, PlaceFormValues> {
    return z.object({
        name: createFieldSchema(parsePlaceNameInput, savedValues?.name),
        kind: createFieldSchema(acceptInput<PlaceKind>, savedValues?.kind),
        coordinate: createFieldSchema(parseCoordinateInput, savedValues?.coordinate),
        altM: createFieldSchema(
            (text: string) => parseFigureInput(text, getAltitudeFormat(units)),
            savedValues?.altM,
        ),
        notes: createFieldSchema(parseNotesInput, savedValues?.notes),
    });
}
