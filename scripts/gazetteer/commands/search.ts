import { createNodePlaceIndex } from '../../../test/support/nodePlaceIndex';
import { createTestContext } from '../../../test/support/testContext';
import { runCommand } from './runCommand';

runCommand(async () => {
    const queries = process.argv.slice(2);
    if (queries.length === 0) {
        throw new Error('no search text. Usage: npm run -s search:gazetteer -- TEXT...');
    }
    const placeIndex = createNodePlaceIndex(createTestContext().sandbox);
    for (const query of queries) {
        const spots = await placeIndex.searchPlaces(query);
        const results = spots.map(({ name, kind, lat, lon, altM }) => ({
            name,
            kind,
            lat,
            lon,
            altM,
        }));
        console.log(JSON.stringify({ query, results }));
    }
});
