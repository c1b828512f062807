import type { Random } from '../random';
import type { Palette } from './palettes';
import {
    CANVAS_SIZE,
    closeSkyline,
    defineGradient,
    drawPolygon,
    mixColors,
    sampleSkyline,
    type Point,
} from './shapes';

export interface MountainRange {
    id: string;
    baseY: number;
    height: number;
    /** From 0 to 1: how far the range fades into the haze. */
    haziness: number;
    peakCount: number;
}

/** Returns a jagged line that runs from `top` down to `bottomY`, drifting sideways by `slope`. */
function traceSpur(random: Random, top: Point, bottomY: number, slope: number): Point[] {
    const channel = random.getNumber(0, 100);
    const points: Point[] = [];
    for (let depth = 0; top[1] + depth < bottomY + 6; depth += 6) {
        const jitter = Math.min(24, depth * 0.3) * random.getNoise(depth / 130, channel, 4);
        points.push([top[0] + depth * slope + jitter, top[1] + depth]);
    }
    return points;
}

/** Draws one peak with its sunlit face on the left, its gullies and its snow. */
function drawPeak(
    random: Random,
    palette: Palette,
    range: MountainRange,
    summit: Point,
    id: string,
): string {
    const { baseY, height, haziness } = range;
    const [summitX, summitY] = summit;
    const channel = random.getNumber(0, 100);
    const slopes = [random.getNumber(0.65, 1.15), random.getNumber(0.65, 1.15)];
    const skyline = sampleSkyline((x) => {
        const distance = Math.abs(x - summitX);
        const drop = slopes[Number(x > summitX)] * 2 * distance ** 0.87;
        const roughness = Math.min(26, distance * 0.35) * random.getNoise(x / 170, channel, 5);
        return Math.min(baseY, summitY + drop + roughness);
    }).filter(([, y]) => y < baseY);
    const outline: Point[] = [
        [skyline[0][0], baseY],
        ...skyline,
        [skyline[skyline.length - 1][0], baseY],
    ];

    const shadows = [
        [
            ...traceSpur(random, summit, baseY, random.getNumber(-0.25, 0.3)),
            [CANVAS_SIZE, baseY],
            [CANVAS_SIZE, summitY - 20],
            [summitX, summitY - 20],
        ] satisfies Point[],
    ];
    const highlights: Point[][] = [];
    for (let index = 0; index < 16; index++) {
        const [x, y] = random.pickItem(skyline);
        const isLitFace = x < summitX;
        const top: Point = [x + (summitX - x) * random.getNumber(0, 0.6), y + 8];
        const bottomY = top[1] + random.getNumber(0.2, 0.55) * height;
        const spur = traceSpur(
            random,
            top,
            bottomY,
            random.getNumber(0.1, 0.6) * (isLitFace ? -1 : 1),
        );
        const width = random.getNumber(8, isLitFace ? 34 : 16);
        const otherEdge = spur.map(([spurX, spurY], step): Point => {
            const taper = Math.sin((Math.PI * step) / (spur.length - 1));
            return [spurX + width * taper * random.getNumber(0.8, 1.2), spurY];
        });
        (isLitFace ? shadows : highlights).push([...spur, ...otherEdge.reverse()]);
    }

    const snowY = baseY - height * (1 - palette.snowCover);
    const snowline = sampleSkyline((x) => snowY + 36 * random.getNoise(x / 70, channel + 1, 4));
    const snow = palette.snowCover > 0 ? closeSkyline(snowline, 0) : [];
    const drawFace = (name: string, rockColor: string, snowColor: string): string => {
        const colors = [haziness, haziness + 0.1, 0.9].map((fraction) =>
            mixColors(rockColor, palette.haze, fraction),
        );
        return (
            defineGradient(id + name, baseY - height, baseY, colors) +
            drawPolygon(outline, `url(#${id}${name})`) +
            drawPolygon(snow, mixColors(snowColor, palette.haze, haziness))
        );
    };
    const defineClip = (name: string, polygons: Point[][]): string =>
        `<clipPath id="${id}${name}">${polygons.map((points) => drawPolygon(points, 'black')).join('')}</clipPath>`;

    return `${defineClip('Outline', [outline])}${defineClip('Shadows', shadows)}
        <g clip-path="url(#${id}Outline)">
            ${drawFace('Lit', palette.litRock, palette.litSnow)}
            <g clip-path="url(#${id}Shadows)">${drawFace('Shaded', palette.shadedRock, palette.shadedSnow)}</g>
            ${highlights.map((points) => drawPolygon(points, palette.litSnow, 0.13)).join('')}
        </g>`;
}

export function drawMountainRange(random: Random, palette: Palette, range: MountainRange): string {
    const spacing = CANVAS_SIZE / range.peakCount;
    const highestIndex = Math.floor(range.peakCount * random.getNumber(0.25, 0.75));
    const summits = Array.from({ length: range.peakCount }, (_, index): Point => [
        4 * Math.round((spacing * (index + random.getNumber(0.2, 0.8))) / 4),
        range.baseY - range.height * (index === highestIndex ? 1 : random.getNumber(0.55, 0.85)),
    ]);
    return summits
        .sort((left, right) => left[1] - right[1])
        .map((summit, index) => drawPeak(random, palette, range, summit, range.id + index))
        .join('');
}
