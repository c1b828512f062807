import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import simplify from 'simplify-js';

import type { Bounds, Coordinate } from '../geo';
import { getBoundsCenter, getBoundsRadiusM, scaleBounds } from './bounds';
import { getMetersPerPoint, getWorldSize, projectLine, unprojectPoint } from './mercator';
import type { MapLine, MapViewport } from './types';

/** A hike's route without its line. */
export interface RouteExtent {
    hikeId: string;
    title: string;
    startAt: string;
    bounds: Bounds;
}

interface RouteLine extends MapLine {
    route: RouteExtent;
}

export interface OverviewRoutes {
    lines: RouteLine[];
    /** The routes that are drawn as markers. */
    collapsedRoutes: RouteExtent[];
}

/** Every line has two strokes, so the two budgets together come to 20,000 drawn vertices. */
const MAX_VERTEX_COUNT = 9000;
export const MAX_SELECTED_VERTEX_COUNT = 1000;

const MAX_LINE_COUNT = 100;
/** In points. A smaller route would be hard to see and to tap. */
const MIN_LINE_RADIUS = 16;
const MIN_TOLERANCE = 0.5;
const OVERSCAN_FACTOR = 1.5;

/** Returns the viewport's bounds with a margin, so that a short pan reveals no empty strip. */
export function getOverviewBounds(viewport: MapViewport): Bounds {
    return scaleBounds(viewport.bounds, OVERSCAN_FACTOR);
}

/** Chooses the routes to draw as lines: the first ones that are large enough at `zoom`. */
export function partitionRoutes(
    routes: RouteExtent[],
    zoom: number,
): [drawnRoutes: RouteExtent[], collapsedRoutes: RouteExtent[]] {
    let lineCount = 0;
    return partition(routes, ({ bounds }) => {
        const minRadiusM = MIN_LINE_RADIUS * getMetersPerPoint(getBoundsCenter(bounds).lat, zoom);
        const isDrawn = lineCount < MAX_LINE_COUNT && getBoundsRadiusM(bounds) >= minRadiusM;
        lineCount += Number(isDrawn);
        return isDrawn;
    });
}

/** Simplifies to what `zoom` can show, and further until at most `maxVertexCount` remain. */
export function simplifyLine<Line extends MapLine>(
    line: Line,
    zoom: number,
    maxVertexCount: number,
): Line {
    // A segment keeps two vertices at any tolerance, so some are left out when there are too many.
    const step = Math.ceil(line.segments.length / Math.floor(maxVertexCount / 2));
    let segments = line.segments.filter((_, index) => index % step === 0).map(projectLine);
    let tolerance = MIN_TOLERANCE / getWorldSize(zoom);
    do {
        segments = segments.map((points) => simplify(points, tolerance));
        tolerance *= 2;
    } while (sumBy(segments, 'length') > maxVertexCount);
    return {
        ...line,
        segments: segments.map((points): Coordinate[] => points.map(unprojectPoint)),
    };
}

export function simplifyOverviewLines(lines: RouteLine[], zoom: number): RouteLine[] {
    return lines.map((line) =>
        simplifyLine(line, zoom, Math.floor(MAX_VERTEX_COUNT / lines.length)),
    );
}
