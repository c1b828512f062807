import partition from 'lodash/partition';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';

import { getCircleBounds } from '../../src/domain/circleBounds';
import { getNameWords } from '../../src/domain/placeName';
import {
    getDuplicateCost,
    getNameKey,
    isLatinName,
    isPositionRounded,
    MAX_DUPLICATE_DISTANCE_M,
    type ComparedRecord,
} from './duplicates';
import type { PlaceRecord } from './record';

export interface PlaceMerger {
    /** Add the datasets in order of precedence: the first record of a place gives its name. */
    addRecord(record: PlaceRecord, precedence: number): void;
    listPlaces(): PlaceRecord[];
}

const CELLS_PER_DEGREE = 20;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const MAX_NAME_COUNT = 13;

function getCellIndex(degrees: number): number {
    return Math.floor((degrees + 180) * CELLS_PER_DEGREE);
}

function getCellKey(row: number, column: number): number {
    return row * COLUMN_COUNT + (column % COLUMN_COUNT);
}

/** "Mont Blanc / Monte Bianco" is two names. */
function getNameKeys(names: string[]): string[] {
    return union(names.flatMap((name) => name.split(/ [/-] /)).map(getNameKey));
}

/** The app is in English, so a name in Latin script comes first where the place has one. */
function selectNames(names: string[]): string[] {
    if (names.length === 1) {
        return names;
    }
    const distinctNames = uniqBy(names, (name) => getNameWords(name).sort().join());
    const [latinNames, otherNames] = partition(distinctNames, isLatinName);
    const latinNameCount = MAX_NAME_COUNT - Math.min(otherNames.length, 3);
    return [...latinNames.slice(0, latinNameCount), ...otherNames].slice(0, MAX_NAME_COUNT);
}

function mergeRecord(place: ComparedRecord, record: ComparedRecord): void {
    const isRecordSummit = record.kind === 'summit' && !['summit', 'pass'].includes(place.kind);
    if (isRecordSummit || (isPositionRounded(place) && !isPositionRounded(record))) {
        Object.assign(place, { lat: record.lat, lon: record.lon });
    }
    place.kind = isRecordSummit ? 'summit' : place.kind;
    place.altM ??= record.altM;
    place.names = union(place.names, record.names);
    place.nameKeys = union(place.nameKeys, record.nameKeys);
}

export function createPlaceMerger(): PlaceMerger {
    const placesByCell = new Map<number, ComparedRecord[]>();

    function findDuplicate(record: ComparedRecord): ComparedRecord | null {
        const bounds = getCircleBounds(record, MAX_DUPLICATE_DISTANCE_M);
        const lastColumn = getCellIndex(bounds.maxLon);
        let duplicate = null;
        let minCost = Infinity;
        for (let row = getCellIndex(bounds.minLat); row <= getCellIndex(bounds.maxLat); row++) {
            for (let column = getCellIndex(bounds.minLon); column <= lastColumn; column++) {
                for (const place of placesByCell.get(getCellKey(row, column)) ?? []) {
                    const cost = getDuplicateCost(place, record);
                    if (cost < minCost) {
                        duplicate = place;
                        minCost = cost;
                    }
                }
            }
        }
        return duplicate;
    }

    function insertPlace(place: ComparedRecord): void {
        const cellKey = getCellKey(getCellIndex(place.lat), getCellIndex(place.lon));
        placesByCell.set(cellKey, (placesByCell.get(cellKey) ?? []).concat(place));
    }

    return {
        addRecord({ names, kind, lat, lon, altM }, precedence) {
            const nameKeys = getNameKeys(names);
            const record = { names, kind, lat, lon, altM, precedence, nameKeys };
            const duplicate = findDuplicate(record);
            if (duplicate) {
                mergeRecord(duplicate, record);
            } else {
                insertPlace(record);
            }
        },
        listPlaces: () =>
            [...placesByCell.values()].flat().map(({ names, kind, lat, lon, altM }) => ({
                names: selectNames(names),
                kind,
                lat,
                lon,
                altM,
            })),
    };
}
