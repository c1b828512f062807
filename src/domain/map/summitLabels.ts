import orderBy from 'lodash/orderBy';

import type { Spot } from '../place';
import { getScreenPoint } from './camera';
import { getLabelBox, getSquareBox, overlapsAny, type Box } from './markerLayout';
import { projectCoordinate } from './mercator';
import type { Shape } from './svgPath';
import type { Camera, Point, Size } from './types';

export const SUMMIT_SYMBOL_SIZE = 10;

/** The gap between two summit labels, which keeps the map calm. */
const LABEL_SPACING = 32;
const LINE_CLEARANCE = 5;
const SAMPLE_SPACING = 8;
const MAX_SAMPLES_PER_EDGE = 64;

interface SummitLabelSpace {
    camera: Camera;
    size: Size;
    /** A label must lie wholly inside this box. */
    area: Box;
    occupiedBoxes: readonly Box[];
    routeShapes: readonly Shape[];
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

/** Returns screen points in `area` along the routes, about `SAMPLE_SPACING` apart. */
function sampleRoutes({ routeShapes, camera, size, area }: SummitLabelSpace): Point[] {
    const samples: Point[] = [];
    for (const { points } of routeShapes) {
        let start = getScreenPoint(points[0], camera, size);
        for (const point of points) {
            const end = getScreenPoint(point, camera, size);
            const length = Math.hypot(end.x - start.x, end.y - start.y);
            const sampleCount = Math.min(MAX_SAMPLES_PER_EDGE, Math.floor(length / SAMPLE_SPACING));
            for (let index = 0; index < sampleCount; index++) {
                const x = start.x + ((end.x - start.x) * index) / sampleCount;
                const y = start.y + ((end.y - start.y) * index) / sampleCount;
                if (containsPoint(area, x, y)) {
                    samples.push({ x, y });
                }
            }
            start = sampleCount > 0 ? end : start;
        }
    }
    return samples;
}

/** Returns the summits, highest first, whose labels cover no marker, route or other label. */
export function selectSummitLabels(summits: readonly Spot[], space: SummitLabelSpace): Spot[] {
    const occupiedBoxes = [...space.occupiedBoxes];
    const routeSamples = sampleRoutes(space);
    return orderBy(summits, (summit) => summit.altM ?? -Infinity, 'desc').filter((summit) => {
        const point = getScreenPoint(projectCoordinate(summit), space.camera, space.size);
        const box = {
            ...getLabelBox(summit.name, point, SUMMIT_SYMBOL_SIZE),
            top: getSquareBox(point, SUMMIT_SYMBOL_SIZE).top,
        };
        const clearance = expandBox(box, LINE_CLEARANCE);
        const isFree =
            containsPoint(space.area, box.left, box.top) &&
            containsPoint(space.area, box.right, box.bottom) &&
            !overlapsAny(box, occupiedBoxes) &&
            !routeSamples.some(({ x, y }) => containsPoint(clearance, x, y));
        if (isFree) {
            occupiedBoxes.push(expandBox(box, LABEL_SPACING));
        }
        return isFree;
    });
}
