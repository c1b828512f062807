import { unwrapLongitude, type Coordinate } from '../geo';

/** Google's map turns a longitude of exactly 180 into -180. */
const EDGE_LON = 179.999999;

/** Splits a line where it crosses the 180° meridian. Both parts end on the meridian. */
export function splitAtAntimeridian(line: readonly Coordinate[]): Coordinate[][] {
    const parts: Coordinate[][] = [[]];
    line.forEach((coordinate, index) => {
        const previous = line[index - 1];
        if (previous && Math.abs(coordinate.lon - previous.lon) > 180) {
            const side = Math.sign(previous.lon);
            const lonChange = unwrapLongitude(coordinate.lon, previous.lon) - previous.lon;
            const fraction = lonChange === 0 ? 0 : (side * 180 - previous.lon) / lonChange;
            const lat = previous.lat + fraction * (coordinate.lat - previous.lat);
            parts[parts.length - 1].push({ lat, lon: side * EDGE_LON });
            parts.push([{ lat, lon: -side * EDGE_LON }]);
        }
        const lon = Math.max(-EDGE_LON, Math.min(EDGE_LON, coordinate.lon));
        parts[parts.length - 1].push({ lat: coordinate.lat, lon });
    });
    return parts;
}
