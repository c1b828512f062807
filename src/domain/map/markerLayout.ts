import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { getScreenPoint, NO_INSETS } from './camera';
import { projectCoordinate } from './mercator';
import type { Camera, MapMarker, MarkerAppearance, Point, Size } from './types';

export interface Box {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export const LABEL_HEIGHT = 16;
const MAX_LABEL_WIDTH = 132;
const LABEL_PADDING = 10;
/** The mean advance of the label font. Text cannot be measured before it is drawn. */
const LATIN_CHARACTER_WIDTH = 5.8;
const WIDE_CHARACTER_WIDTH = 11;
const FIRST_WIDE_CODE_POINT = 0x1100;

const DIAMETERS: Record<Exclude<MarkerAppearance['type'], 'place'>, number> = {
    start: 16,
    end: 16,
    distance: 20,
    userLocation: 20,
    hike: 30,
    droppedPin: 36,
    cluster: 36,
    photo: 40,
};

export function getMarkerDiameter(appearance: MarkerAppearance): number {
    if (appearance.type !== 'place') {
        return DIAMETERS[appearance.type];
    }
    return appearance.isSelected ? 40 : appearance.isSaved ? 30 : 24;
}

export function isPressableMarker({ appearance }: MapMarker): boolean {
    return ['place', 'hike', 'cluster', 'photo'].includes(appearance.type);
}

export function getLabelWidth(label: string): number {
    const textWidth = [...label].reduce(
        (width, character) =>
            width +
            (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT
                ? WIDE_CHARACTER_WIDTH
                : LATIN_CHARACTER_WIDTH),
        0,
    );
    return Math.min(MAX_LABEL_WIDTH, Math.ceil(textWidth) + LABEL_PADDING);
}

export function getSquareBox({ x, y }: Point, side: number): Box {
    return { left: x - side / 2, top: y - side / 2, right: x + side / 2, bottom: y + side / 2 };
}

/** Returns the box of a label that is centred below a symbol of `diameter` at `point`. */
export function getLabelBox(label: string, point: Point, diameter: number): Box {
    const halfWidth = getLabelWidth(label) / 2;
    const top = point.y + diameter / 2;
    return {
        left: point.x - halfWidth,
        top,
        right: point.x + halfWidth,
        bottom: top + LABEL_HEIGHT,
    };
}

export function overlapsAny(box: Box, others: readonly Box[]): boolean {
    return others.some(
        (other) =>
            box.left < other.right &&
            other.left < box.right &&
            box.top < other.bottom &&
            other.top < box.bottom,
    );
}

/** 0 is the most important. A marker of `OPTIONAL_RANK` is hidden where it would cover another. */
const OPTIONAL_RANK = 2;

function getRank({ appearance }: MapMarker): number {
    if (appearance.type === 'place') {
        return appearance.isSelected ? 0 : appearance.isSaved ? 1 : OPTIONAL_RANK;
    }
    return appearance.type === 'distance' ? OPTIONAL_RANK : 1;
}

export interface MarkerLayout {
    /** In their original order, without the markers and labels that would collide. */
    markers: MapMarker[];
    occupiedBoxes: Box[];
}

interface LabelPlacement {
    box: Box;
    isLabelAbove: boolean;
}

/** Returns the placements of `label` whose text lies inside the view, the preferred one first. */
function listLabelPlacements(
    label: string,
    point: Point,
    diameter: number,
    size: Size,
): LabelPlacement[] {
    const belowBox = getLabelBox(label, point, diameter);
    const symbolTop = point.y - diameter / 2;
    const aboveBox = { ...belowBox, top: symbolTop - LABEL_HEIGHT, bottom: symbolTop };
    return [
        { box: belowBox, isLabelAbove: false },
        { box: aboveBox, isLabelAbove: true },
    ].filter(
        ({ box }) =>
            box.left + LABEL_PADDING / 2 >= 0 &&
            box.right - LABEL_PADDING / 2 <= size.width &&
            box.top >= 0 &&
            box.bottom <= size.height,
    );
}

/** Optional markers and labels also keep clear of `insets.top` and of `controlBoxes`. */
export function layOutMarkers(
    markers: readonly MapMarker[],
    camera: Camera,
    size: Size,
    insets = NO_INSETS,
    controlBoxes: readonly Box[] = [],
): MarkerLayout {
    const topControlsBox = { left: 0, top: 0, right: size.width, bottom: insets.top };
    const occupiedBoxes = [...controlBoxes, ...(insets.top > 0 ? [topControlsBox] : [])];
    const shownMarkers = new Map<string, MapMarker>();
    const getPoint = ({ coordinate }: MapMarker): Point =>
        getScreenPoint(projectCoordinate(coordinate), camera, size);

    function placeSymbol(marker: MapMarker): void {
        const box = getSquareBox(getPoint(marker), getMarkerDiameter(marker.appearance));
        if (getRank(marker) < OPTIONAL_RANK || !overlapsAny(box, occupiedBoxes)) {
            occupiedBoxes.push(box);
            shownMarkers.set(marker.id, marker);
        }
    }

    function placeLabel(marker: MapMarker): void {
        const { id, appearance } = marker;
        if (appearance.type !== 'place' || !appearance.label || !shownMarkers.has(id)) {
            return;
        }
        const placement = listLabelPlacements(
            appearance.label,
            getPoint(marker),
            getMarkerDiameter(appearance),
            size,
        ).find(({ box }) => !overlapsAny(box, occupiedBoxes));
        if (placement) {
            occupiedBoxes.push(placement.box);
        }
        const labelFields = placement
            ? { isLabelAbove: placement.isLabelAbove }
            : { label: undefined };
        shownMarkers.set(id, { ...marker, appearance: { ...appearance, ...labelFields } });
    }

    // The labels of saved places take precedence over optional markers.
    const markerGroups = partition(
        sortBy(markers, getRank),
        (marker) => getRank(marker) < OPTIONAL_RANK,
    );
    for (const markerGroup of markerGroups) {
        markerGroup.forEach(placeSymbol);
        markerGroup.forEach(placeLabel);
    }
    return { markers: markers.flatMap(({ id }) => shownMarkers.get(id) ?? []), occupiedBoxes };
}
