import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encode } from '@googlemaps/polyline-codec';
import { geoEquirectangular, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

// Converts Natural Earth's 1:50m coastlines and borders to encoded polylines. As strings they take
// a sixth of the Hermes bytecode that the TopoJSON arrays would.

const OUTPUT_PATH = path.join(__dirname, '../assets/maps/worldOutline.json');
const DECIMAL_PLACE_COUNT = 2;

const world: Topology<
    Record<'land' | 'countries', GeometryCollection>
> = require('world-atlas/countries-50m.json');

/** Returns one encoded polyline for each ring or line, cut at the 180° meridian. */
function encodeLines(geometry: GeoPermissibleObjects): string[] {
    const lines: number[][][] = [];
    const degreesProjection = geoEquirectangular()
        .scale(180 / Math.PI)
        .translate([0, 0])
        .reflectY(true)
        .precision(0);
    geoPath(degreesProjection, {
        moveTo: (lon, lat) => lines.push([[lat, lon]]),
        lineTo: (lon, lat) => lines[lines.length - 1].push([lat, lon]),
        beginPath: () => undefined,
        closePath: () => undefined,
        arc: () => undefined,
    })(geometry);
    return lines.map((line) => encode(line, DECIMAL_PLACE_COUNT));
}

const worldOutline = {
    decimalPlaceCount: DECIMAL_PLACE_COUNT,
    land: encodeLines(feature(world, world.objects.land)),
    borders: encodeLines(mesh(world, world.objects.countries, (left, right) => left !== right)),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(worldOutline, null, 4)}\n`);
