/** `small` fills a grid cell or a map marker, and `large` fills the width of the screen. */
export const THUMBNAIL_SHORT_EDGES_PX = { small: 400, large: 1000 };
export type ThumbnailSize = keyof typeof THUMBNAIL_SHORT_EDGES_PX;

export interface ImageSize {
    width: number;
    height: number;
}

/** Bounds the long edge of a panorama's thumbnail, as a multiple of the short edge. */
const MAX_LONG_EDGE_RATIO = 3;

/** Scales `source` down, never up, and keeps its aspect ratio. */
export function scaleToShortEdge({ width, height }: ImageSize, shortEdgePx: number): ImageSize {
    const scale = Math.min(
        1,
        shortEdgePx / Math.min(width, height),
        (MAX_LONG_EDGE_RATIO * shortEdgePx) / Math.max(width, height),
    );
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
}
