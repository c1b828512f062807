import type { ImageSize } from '../../../domain/mediaThumbnail';

/** A scale about the centre of the page, followed by a translation in points. */
export interface Zoom {
    scale: number;
    x: number;
    y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

/** Returns the size at which `image` fits inside `page`. */
export function fitImage(image: ImageSize, page: ImageSize): ImageSize {
    const scale = Math.min(page.width / image.width, page.height / image.height);
    return { width: image.width * scale, height: image.height * scale };
}

function clampOffset(offset: number, imageLength: number, pageLength: number): number {
    'worklet';
    const maxOffset = Math.max(0, (imageLength - pageLength) / 2);
    return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Keeps each edge of the fitted `image` at or beyond the page's, or else centres that axis. */
export function clampZoom({ scale, x, y }: Zoom, image: ImageSize, page: ImageSize): Zoom {
    'worklet';
    return {
        scale,
        x: clampOffset(x, image.width * scale, page.width),
        y: clampOffset(y, image.height * scale, page.height),
    };
}

/** Multiplies the scale by `factor`. The image point under `focus`, in page points, stays there. */
export function scaleZoom(
    zoom: Zoom,
    factor: number,
    focus: { x: number; y: number },
    page: ImageSize,
): Zoom {
    'worklet';
    const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
    const ratio = scale / zoom.scale;
    const focusX = focus.x - page.width / 2;
    const focusY = focus.y - page.height / 2;
    return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}
