import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateRoute } from '../../dev/demo/generateRoute';
import { TRAILS } from '../../dev/demo/trails';
import type { RoutePoint } from '../../src/domain/route/types';
import { buildGpx, buildTrackXml } from './gpxFixtures';
import { createTemporaryDirectory } from './testContext';

const WAYPOINTS_XML = `
<wpt lat="47.5108" lon="11.0469"><ele>1985</ele><name>Summit cross</name><sym>Summit</sym></wpt>
<wpt lat="47.5030" lon="11.0690"><ele>1040</ele><name>Bench with a view</name><type>OVERLOOK</type></wpt>
<wpt lat="47.4950" lon="11.0780"><name>Car park</name></wpt>`;
const LONG_TITLE =
    'Over the whole ridge from the old toll house to the chapel, in fog and sleet, and back down through the old larch forest';

function generatePoints(trailName: keyof typeof TRAILS, day: number): RoutePoint[] {
    return generateRoute({
        seed: trailName,
        waypoints: TRAILS[trailName],
        startTimeMs: Date.UTC(2019, 6, day, 6, 40),
        hasHeartRate: true,
    });
}

/** Writes generated GPX files for a browser's file chooser, and returns their paths. */
export function writeGpxFiles(): Record<
    'recorded' | 'copy' | 'longTitle' | 'planned' | 'truncated' | 'waypoints',
    string
> {
    const directory = createTemporaryDirectory();
    function writeFile(fileName: string, content: string): string {
        writeFileSync(path.join(directory, fileName), content);
        return path.join(directory, fileName);
    }
    const recordedXml = buildTrackXml('Kramer ridge', generatePoints('kramerspitz', 6));
    const plannedPoints = generatePoints('eibsee', 1).map((point) => ({ ...point, timeMs: null }));
    return {
        recorded: writeFile('kramer.gpx', buildGpx(WAYPOINTS_XML, recordedXml)),
        copy: writeFile('kramer (1).gpx', buildGpx(recordedXml)),
        longTitle: writeFile(
            'activity_3856201174_exported_from_my_old_watch.gpx',
            buildGpx(buildTrackXml(LONG_TITLE, generatePoints('herzogstand', 20))),
        ),
        planned: writeFile('plan.gpx', buildGpx(buildTrackXml('Lake loop', plannedPoints))),
        truncated: writeFile('alpspitze.gpx', buildGpx(recordedXml).slice(0, 5000)),
        waypoints: writeFile('favourites.gpx', buildGpx(WAYPOINTS_XML)),
    };
}
