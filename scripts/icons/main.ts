import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const IMAGE_SIZE_PX = 1024;

interface IconColors {
    sky: [top: string, bottom: string];
    sun: string;
    litFace: string;
    shadedFace: string;
    middleRidge: string;
    nearRidge: string;
}

const LIGHT_COLORS: IconColors = {
    sky: ['#1B3742', '#33747A'],
    sun: '#F7E2AE',
    litFace: '#F2F7F6',
    shadedFace: '#7EDFCB',
    middleRidge: '#2A9D87',
    nearRidge: '#234551',
};
const DARK_COLORS: IconColors = {
    sky: ['#0D1618', '#234551'],
    sun: '#F7E2AE',
    litFace: '#A9F0E1',
    shadedFace: '#45B8A2',
    middleRidge: '#17786A',
    nearRidge: '#182F36',
};

// The icon shows 0 to 100 on both axes. The shapes extend further, for Android's parallax margin.
const PEAK =
    'M-30 84 L-4 58 L5 62 L24 40 L29 44 L44 23 L58 42 L63 39 L82 60 L91 55 L130 84 V130 H-30 Z';
const LIT_FACE = 'M44 23 L58 42 L63 39 L82 60 L91 55 L130 84 V130 H50 L42 66 L49 54 L41 42 Z';
const MIDDLE_RIDGE = 'M-30 62 L2 74 L18 63 L40 74 L70 55 L88 68 L98 64 L130 76 V130 H-30 Z';
const NEAR_RIDGE = 'M-30 92 L6 84 L30 73 L58 87 L80 78 L104 88 L130 82 V130 H-30 Z';
const SUN = 'cx="75" cy="26" r="8.5"';

/** Android shows only the central two thirds of an adaptive icon's layers. */
const ADAPTIVE_VIEW_BOX = '-25 -25 150 150';
const FULL_VIEW_BOX = '0 0 100 100';

function drawShape(outline: string, color: string): string {
    return `<path d="${outline}" fill="${color}" stroke="${color}" stroke-width="2.4" stroke-linejoin="round"/>`;
}

function drawSky({ sky }: IconColors): string {
    return `<linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="65">
            <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
        </linearGradient>
        <rect x="-30" y="-30" width="160" height="160" fill="url(#sky)"/>`;
}

function drawRidges(colors: IconColors): string {
    return [
        `<circle ${SUN} fill="${colors.sun}"/>`,
        drawShape(PEAK, colors.shadedFace),
        drawShape(LIT_FACE, colors.litFace),
        drawShape(MIDDLE_RIDGE, colors.middleRidge),
        drawShape(NEAR_RIDGE, colors.nearRidge),
    ].join('');
}

/** A themed icon has one colour, so gaps separate its ridges. */
function drawSilhouette(): string {
    return `<mask id="ridges" maskUnits="userSpaceOnUse" x="-30" y="-30" width="160" height="160">
            <circle ${SUN} fill="white"/>${drawShape(PEAK, 'white')}
            <path d="${MIDDLE_RIDGE} ${NEAR_RIDGE}" fill="none" stroke="black" stroke-width="4" stroke-linejoin="round"/>
        </mask>
        <rect x="-30" y="-30" width="160" height="160" mask="url(#ridges)"/>`;
}

function drawBadge(colors: IconColors): string {
    return `<clipPath id="badge"><circle cx="50" cy="50" r="50"/></clipPath>
        <g clip-path="url(#badge)">${drawSky(colors)}${drawRidges(colors)}</g>`;
}

function rasterizeSvg(viewBox: string, content: string): sharp.Sharp {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="${viewBox}">${content}</svg>`;
    return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

/** The App Store refuses an icon with an alpha channel. */
function rasterizeIcon(colors: IconColors): sharp.Sharp {
    return rasterizeSvg(FULL_VIEW_BOX, drawSky(colors) + drawRidges(colors)).removeAlpha();
}

const images = {
    icon: rasterizeIcon(LIGHT_COLORS),
    'icon-dark': rasterizeIcon(DARK_COLORS),
    'adaptive-background': rasterizeSvg(ADAPTIVE_VIEW_BOX, drawSky(LIGHT_COLORS)),
    'adaptive-foreground': rasterizeSvg(ADAPTIVE_VIEW_BOX, drawRidges(LIGHT_COLORS)),
    'adaptive-monochrome': rasterizeSvg(ADAPTIVE_VIEW_BOX, drawSilhouette()),
    splash: rasterizeSvg(FULL_VIEW_BOX, drawBadge(LIGHT_COLORS)),
    'splash-dark': rasterizeSvg(
        FULL_VIEW_BOX,
        drawBadge({ ...DARK_COLORS, sky: LIGHT_COLORS.sky }),
    ),
};

for (const [name, image] of Object.entries(images)) {
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    void image.toFile(filePath).then(() => console.log(`Wrote ${filePath}`));
}
