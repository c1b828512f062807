import { interpolate } from '../random';

export type Point = [x: number, y: number];

/** The drawing is square, and a photo shows a crop of it. */
export const CANVAS_SIZE = 1200;

/** Blends two "#RRGGBB" colours. */
export function mixColors(from: string, to: string, fraction: number): string {
    const channels = [1, 3, 5].map((offset) => {
        const [start, end] = [from, to].map((hex) => parseInt(hex.slice(offset, offset + 2), 16));
        return Math.round(interpolate(start, end, fraction));
    });
    return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function drawPolygon(points: Point[], fill: string, opacity = 1): string {
    const coordinates = points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
    return `<polygon points="${coordinates}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function sampleSkyline(getY: (x: number) => number, step = 4): Point[] {
    return Array.from({ length: CANVAS_SIZE / step + 1 }, (_, index) => [
        index * step,
        getY(index * step),
    ]);
}

export function closeSkyline(skyline: Point[], baseY: number): Point[] {
    return [...skyline, [CANVAS_SIZE, baseY], [0, baseY]];
}

/** Defines `url(#id)`, a vertical gradient whose stops are evenly spaced. */
export function defineGradient(
    id: string,
    topY: number,
    bottomY: number,
    colors: string[],
): string {
    const stops = colors.map(
        (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
    );
    return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${topY}" y2="${bottomY}">${stops.join('')}</linearGradient>`;
}

/** A conifer whose trunk stands at `base`. */
export function drawTree([x, y]: Point, height: number, color: string): string {
    const tierCount = height > 60 ? 9 : 3;
    const rightEdge = Array.from({ length: tierCount }, (_, index): Point[] => {
        const depth = (index + 1) / tierCount;
        const tierY = y - height * (1 - 0.92 * depth);
        return [
            [x + height * 0.2 * depth, tierY],
            [x + height * 0.09 * depth, tierY - height * 0.015],
        ];
    }).flat();
    rightEdge.push([x + height * 0.015, y - height * 0.09], [x + height * 0.015, y + 6]);
    const leftEdge = rightEdge.map(([edgeX, edgeY]): Point => [2 * x - edgeX, edgeY]).reverse();
    return drawPolygon([[x, y - height], ...rightEdge, ...leftEdge], color);
}
