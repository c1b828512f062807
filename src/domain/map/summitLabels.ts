import orderBy from 'lodash/orderBy';

import type { Spot } from '../place';
import { getLabelBox, getSquareBox, overlapsAny, type Box } from './markerLayout';
import type { Point } from './types';

export const SUMMIT_SYMBOL_SIZE = 10;

/** The gap between two summit labels, which keeps the map calm. */
const LABEL_SPACING = 18;
const LINE_CLEARANCE = 5;

export interface SummitLabelSpace {
    getPoint: (summit: Spot) => Point;
    /** A label must lie wholly inside this box. */
    area: Box;
    occupiedBoxes: readonly Box[];
    /** The screen points of the routes' vertices. */
    linePoints: readonly Point[];
}

function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
    return {
        left: left - margin,
        top: top - margin,
        right: right + margin,
        bottom: bottom + margin,
    };
}

function containsPoint(box: Box, x: number, y: number): boolean {
    return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

/** Returns the summits, highest first, whose labels cover no marker, route or other label. */
export function selectSummitLabels(summits: readonly Spot[], space: SummitLabelSpace): Spot[] {
    const occupiedBoxes = [...space.occupiedBoxes];
    return orderBy(summits, (summit) => summit.altM ?? -Infinity, 'desc').filter((summit) => {
        const point = space.getPoint(summit);
        const box = {
            ...getLabelBox(summit.name, point, SUMMIT_SYMBOL_SIZE),
            top: getSquareBox(point, SUMMIT_SYMBOL_SIZE).top,
        };
        const clearance = expandBox(box, LINE_CLEARANCE);
        const isFree =
            containsPoint(space.area, box.left, box.top) &&
            containsPoint(space.area, box.right, box.bottom) &&
            !overlapsAny(box, occupiedBoxes) &&
            !space.linePoints.some(({ x, y }) => containsPoint(clearance, x, y));
        if (isFree) {
            occupiedBoxes.push(expandBox(box, LABEL_SPACING));
        }
        return isFree;
    });
}
