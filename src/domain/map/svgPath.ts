import { getWorldSize } from './mercator';
import type { Camera, Point, Size } from './types';

/** A line or a ring in world points, with its horizontal and vertical extent. */
export interface Shape {
    points: Point[];
    min: Point;
    max: Point;
}

/** Vertices this far outside the view are kept, so that a stroke does not end at its edge. */
const CLIP_MARGIN = 16;
const MIN_VERTEX_SPACING = 1.5;
const GRID_CELLS_PER_TILE = 4;

export function buildShape(points: Point[]): Shape {
    const min = { x: Infinity, y: Infinity };
    const max = { x: -Infinity, y: -Infinity };
    for (const { x, y } of points) {
        min.x = Math.min(min.x, x);
        min.y = Math.min(min.y, y);
        max.x = Math.max(max.x, x);
        max.y = Math.max(max.y, y);
    }
    return { points, min, max };
}

/** Returns the Cohen–Sutherland outcode: one bit for each edge of the view that the point is past. */
function getOutcode(x: number, y: number, size: Size): number {
    return (
        (x < -CLIP_MARGIN ? 1 : x > size.width + CLIP_MARGIN ? 2 : 0) |
        (y < -CLIP_MARGIN ? 4 : y > size.height + CLIP_MARGIN ? 8 : 0)
    );
}

/** Omits each vertex that is too near the previous one, or outside along with both neighbours. */
function buildSubpath(points: Point[], scale: number, origin: Point, size: Size): string {
    let lastX = points[0].x * scale + origin.x;
    let lastY = points[0].y * scale + origin.y;
    const commands = [`M${Math.round(lastX * 10) / 10} ${Math.round(lastY * 10) / 10}`];
    // Starting at 0 gives a single point an edge of length 0, which a round cap draws as a dot.
    for (let index = 0; index < points.length; index++) {
        const x = points[index].x * scale + origin.x;
        const y = points[index].y * scale + origin.y;
        const next = points[index + 1];
        const isOmitted =
            next &&
            (Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_VERTEX_SPACING ||
                getOutcode(x, y, size) &
                    getOutcode(lastX, lastY, size) &
                    getOutcode(next.x * scale + origin.x, next.y * scale + origin.y, size));
        if (!isOmitted) {
            commands.push(`L${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
            lastX = x;
            lastY = y;
        }
    }
    return commands.join('');
}

/** Returns SVG path data with one subpath for each visible copy of each shape. */
export function buildShapesPath(shapes: readonly Shape[], camera: Camera, size: Size): string {
    const scale = getWorldSize(camera.zoom);
    const halfWidth = (size.width / 2 + CLIP_MARGIN) / scale;
    const halfHeight = (size.height / 2 + CLIP_MARGIN) / scale;
    const subpaths: string[] = [];
    for (const { points, min, max } of shapes) {
        if (max.y < camera.y - halfHeight || min.y > camera.y + halfHeight) {
            continue;
        }
        const firstCopy = Math.ceil(camera.x - halfWidth - max.x);
        const lastCopy = Math.floor(camera.x + halfWidth - min.x);
        for (let copy = firstCopy; copy <= lastCopy; copy++) {
            const origin = {
                x: (copy - camera.x) * scale + size.width / 2,
                y: size.height / 2 - camera.y * scale,
            };
            subpaths.push(buildSubpath(points, scale, origin, size));
        }
    }
    return subpaths.join('');
}

/** Returns SVG path data for a square grid that is fixed to the ground. */
export function buildGridPath(camera: Camera, size: Size): string {
    const worldSize = getWorldSize(camera.zoom);
    const spacing = worldSize / 2 ** Math.floor(camera.zoom) / GRID_CELLS_PER_TILE;
    const listOffsets = (center: number, length: number): string[] => {
        const edge = center * worldSize - length / 2;
        const firstOffset = Math.ceil(edge / spacing) * spacing - edge;
        return Array.from({ length: Math.ceil(length / spacing) }, (_, index) =>
            (firstOffset + index * spacing).toFixed(1),
        );
    };
    return [
        ...listOffsets(camera.x, size.width).map((x) => `M${x} 0V${size.height}`),
        ...listOffsets(camera.y, size.height).map((y) => `M0 ${y}H${size.width}`),
    ].join('');
}
