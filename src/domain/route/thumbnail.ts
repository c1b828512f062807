import { RADIANS_PER_DEGREE, unwrapLongitude } from '../geo';
import type { RouteOutline } from './types';

/** Returns an SVG path of the outline, centred in a `width` by `height` box with north up. */
export function buildOutlinePath(
    { bounds, segments }: RouteOutline,
    width: number,
    height: number,
): string {
    const centerLat = (bounds.minLat + bounds.maxLat) / 2;
    const centerLon = (bounds.minLon + bounds.maxLon) / 2;
    const lonFactor = Math.cos(centerLat * RADIANS_PER_DEGREE);
    const degreesPerUnit = Math.max(
        ((bounds.maxLon - bounds.minLon) * lonFactor) / width,
        (bounds.maxLat - bounds.minLat) / height,
        1e-7,
    );
    return segments
        .map((segment) => {
            const vertices = segment.map(({ lat, lon }) => {
                const x =
                    width / 2 +
                    ((unwrapLongitude(lon, centerLon) - centerLon) * lonFactor) / degreesPerUnit;
                const y = height / 2 - (lat - centerLat) / degreesPerUnit;
                return `${x.toFixed(1)},${y.toFixed(1)}`;
            });
            // Repeating the first vertex draws a single point as a dot.
            return `M${vertices[0]}L${vertices.join(' ')}`;
        })
        .join('');
}
