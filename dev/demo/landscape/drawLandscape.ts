import times from 'lodash/times';

import { createRandom, type Random } from '../random';
import { drawMountainRange } from './drawPeaks';
import { PALETTES, type Palette } from './palettes';
import {
    CANVAS_SIZE,
    closeSkyline,
    defineGradient,
    drawPolygon,
    drawTree,
    mixColors,
    sampleSkyline,
} from './shapes';

export type Scenery = keyof typeof PALETTES;

const HORIZON_Y = 730;

function drawSky(random: Random, palette: Palette): string {
    const [sunX, sunY] = [random.getNumber(90, 420), random.getNumber(340, 470)];
    const drawGlow = (x: number, y: number, radiusX: number, radiusY: number): string =>
        `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="url(#glow)"/>`;
    const stars = times(
        palette.hasStars ? 140 : 0,
        () =>
            `<circle cx="${random.getNumber(0, CANVAS_SIZE)}" cy="${random.getNumber(0, 450)}" r="${random.getNumber(0.5, 1.6)}" fill="#FFFFFF" fill-opacity="${random.getNumber(0.3, 1)}"/>`,
    );
    const clouds = times(palette.hasStars ? 0 : 4, () => {
        const [x, y] = [random.getNumber(0, CANVAS_SIZE), random.getNumber(200, 480)];
        return times(5, () =>
            drawGlow(
                x + random.getNumber(-110, 110),
                y + random.getNumber(-16, 16),
                random.getNumber(70, 190),
                random.getNumber(6, 18),
            ),
        );
    });
    return `${defineGradient('sky', 100, HORIZON_Y - 90, palette.sky)}
        <radialGradient id="glow">
            <stop stop-color="${palette.sun}" stop-opacity="0.55"/>
            <stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/>
        </radialGradient>
        <rect width="${CANVAS_SIZE}" height="${HORIZON_Y}" fill="url(#sky)"/>
        ${stars.join('')}${clouds.flat().join('')}${drawGlow(sunX, sunY, 240, 240)}
        <circle cx="${sunX}" cy="${sunY}" r="${palette.hasStars ? 16 : 26}" fill="${palette.sun}"/>`;
}

interface Hill {
    id: string;
    /** From 0 for the nearest hill to 1 for the most distant. */
    depth: number;
    baseY: number;
    getY: (x: number) => number;
    treeCount: number;
    treeHeight: number;
}

function drawHill(random: Random, palette: Palette, hill: Hill): string {
    const { id, depth, baseY, getY } = hill;
    const color = mixColors(...palette.hills, depth);
    const skyline = sampleSkyline((x) => Math.min(baseY, getY(x)));
    const topY = Math.min(...skyline.map(([, y]) => y));
    const footColor = mixColors(color, depth > 0 ? palette.haze : palette.trees[0], 0.35);
    const channel = random.getNumber(0, 100);
    const trees = times(hill.treeCount, () => random.getNumber(0, CANVAS_SIZE))
        // The nearest trees frame the view, and the others grow in clumps.
        .filter((x) =>
            depth === 0
                ? Math.abs(x - CANVAS_SIZE / 2) > 380
                : random.getNoise(x / 300, channel) > -0.25,
        )
        .map((x) => [x, getY(x) + random.getNumber(0, 1) ** 2 * 46] as const)
        .filter(([, y]) => y < baseY - 6)
        .sort((left, right) => left[1] - right[1])
        .map(([x, y]) =>
            drawTree(
                [x, y],
                hill.treeHeight * random.getNumber(0.55, 1.15),
                mixColors(random.pickItem(palette.trees), color, depth * 0.7),
            ),
        );
    return (
        defineGradient(id, topY, Math.min(baseY, topY + 260), [color, footColor]) +
        drawPolygon(closeSkyline(skyline, baseY), `url(#${id})`) +
        trees.join('')
    );
}

function drawLake(random: Random, palette: Palette): string {
    const waterColor = mixColors(palette.sky[0], palette.hills[1], 0.55);
    const ripples = times(46, () => {
        const distance = random.getNumber(0, 1) ** 2 * 300;
        return `<ellipse cx="${random.getNumber(0, CANVAS_SIZE)}" cy="${HORIZON_Y + 2 + distance}" rx="${random.getNumber(20, 60) + distance / 3}" ry="${0.6 + distance / 260}" fill="${palette.sky[2]}" fill-opacity="0.25"/>`;
    });
    return `<use href="#distance" transform="translate(0 ${HORIZON_Y * 1.7 - 1}) scale(1 -0.7)"/>
        ${defineGradient('water', HORIZON_Y, CANVAS_SIZE, [`${waterColor}55`, `${waterColor}EE`])}
        <rect y="${HORIZON_Y - 1}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#water)"/>
        ${ripples.join('')}`;
}

/** Returns an SVG document of an imaginary mountain view. */
export function drawLandscape(
    seed: string,
    scenery: Scenery,
    size: { width: number; height: number },
): string {
    const random = createRandom(seed);
    const palette: Palette = PALETTES[scenery];
    const hasLake = random.getNumber(0, 1) < palette.lakeProbability;
    const valleyX = random.getNumber(400, 800);
    const buildHill = (depth: number, floorY: number, rise: number, baseY: number): string =>
        drawHill(random, palette, {
            id: `hill${floorY}`,
            depth,
            baseY,
            getY: (x) =>
                floorY -
                rise * Math.abs((x - valleyX) / 600) ** 1.4 +
                20 * random.getNoise(x / 520, floorY, 4),
            treeCount: depth === 0 ? 26 : 520 * depth,
            treeHeight: depth === 0 ? 210 : 14 / depth,
        });

    const baseY = HORIZON_Y;
    const distance = [
        drawSky(random, palette),
        drawMountainRange(random, palette, {
            id: 'far',
            baseY,
            height: 290,
            haziness: 0.6,
            peakCount: 5,
        }),
        drawMountainRange(random, palette, {
            id: 'near',
            baseY,
            height: random.getNumber(330, 410),
            haziness: 0.05,
            peakCount: random.pickItem([2, 3, 3, 4]),
        }),
        buildHill(1, 695, 80, baseY),
    ];
    const foreground = hasLake
        ? [drawLake(random, palette), buildHill(0, 1030, 170, CANVAS_SIZE)]
        : [
              `<rect y="${baseY - 1}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="${mixColors(palette.hills[1], palette.haze, 0.35)}"/>`,
              buildHill(0.7, 760, random.getNumber(20, 130), CANVAS_SIZE),
              buildHill(0.35, 835, random.getNumber(-40, 120), CANVAS_SIZE),
              buildHill(0, 930, random.getNumber(20, 110), CANVAS_SIZE),
          ];
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" preserveAspectRatio="xMidYMid slice">
        <g id="distance">${distance.join('')}</g>${foreground.join('')}
    </svg>`;
}
