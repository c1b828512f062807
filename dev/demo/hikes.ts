import { endOfYesterday } from 'date-fns/endOfYesterday';
import { parse } from 'date-fns/parse';
import { subYears } from 'date-fns/subYears';

import type { HikeSource } from '../../src/domain/hike';
import type { Waypoint } from './generateRoute';
import type { Scenery } from './landscape/drawLandscape';
import { PLACES, type DemoPlace } from './places';
import { TRAILS } from './trails';

interface DemoHikeBase {
    title: string;
    /** A local "MM-dd HH:mm". */
    start: string;
    /** 0 is the latest occurrence of `start` before today, 1 the one before that. */
    yearsAgo: number;
    notes: string;
    /** Saved places that the hike reached besides those on its trail. */
    reachedPlaces?: DemoPlace[];
    /** Saved places that the hike aimed for and missed. */
    missedPlaces?: DemoPlace[];
}

export interface RecordedDemoHike extends DemoHikeBase {
    source: Exclude<HikeSource, 'manual'>;
    trail: Waypoint[];
    /** In order of capture. */
    photos: Scenery[];
    /** Places on the trail that stay unlinked, so that the app suggests them. */
    unlinkedPlaces?: DemoPlace[];
}

interface ManualDemoHike extends DemoHikeBase {
    source: 'manual';
    figures: { durationSec: number; distanceM: number; ascentM: number | null };
}

export type DemoHike = RecordedDemoHike | ManualDemoHike;

export const DEMO_HIKES: DemoHike[] = [
    {
        title: 'Kranzberg in fresh snow',
        start: '01-04 08:40',
        yearsAgo: 0,
        source: 'health',
        trail: TRAILS.kranzberg,
        photos: ['winter', 'winter', 'dusk', 'winter', 'alpine', 'winter', 'alpenglow'],
        notes: 'Minus eight at the car park and not a cloud. First tracks all the way up. The whole Karwendel stood above the valley fog, and the tea was still hot at the top. Home past two frozen lakes.',
    },
    {
        title: 'Madeira above the clouds',
        start: '12-12 07:25',
        yearsAgo: 0,
        source: 'gpx',
        trail: TRAILS.picoRuivo,
        photos: ['sunrise', 'mist', 'meadow', 'sunrise'],
        notes: 'Sunrise on Arieiro, then stairs, tunnels and more stairs. Bring a head torch. The way back is the hard half.',
    },
    {
        title: 'Herzogstand and Heimgarten ridge',
        start: '10-24 08:15',
        yearsAgo: 0,
        source: 'health',
        trail: TRAILS.herzogstand,
        photos: ['autumn', 'lake', 'autumn'],
        unlinkedPlaces: [PLACES.heimgarten],
        notes: 'Beeches at their best. Walchensee on one side of the ridge, Kochelsee on the other, and both a different blue.',
    },
    {
        title: 'Around the Tre Cime',
        start: '09-19 07:05',
        yearsAgo: 0,
        source: 'health',
        trail: TRAILS.treCime,
        photos: ['alpenglow', 'alpine', 'lake'],
        notes: 'Anticlockwise, ahead of the buses. The north faces only show themselves at the pass, all at once.',
    },
    {
        title: 'Seceda meadows',
        start: '09-17 08:30',
        yearsAgo: 0,
        source: 'health',
        trail: TRAILS.seceda,
        photos: ['meadow', 'alpine'],
        notes: 'Walked up instead of taking the lift and had the hay meadows to ourselves. Marmots everywhere.',
    },
    {
        title: 'Zugspitze through the Reintal',
        start: '08-15 05:10',
        yearsAgo: 0,
        source: 'health',
        trail: TRAILS.zugspitze,
        photos: ['alpine', 'mist', 'lake', 'winter'],
        notes: 'The long one, in a single day at last. Gorge in the half dark, soup at the Knorrhütte, and an endless scree slope to finish. Cable car down, no regrets.',
    },
    {
        title: 'Oberrothorn and Stellisee',
        start: '07-21 06:50',
        yearsAgo: 0,
        source: 'gpx',
        trail: TRAILS.oberrothorn,
        photos: ['lake', 'alpine', 'meadow'],
        notes: 'The Matterhorn upside down in the lake, just as promised. Felt the thin air on the last 200 metres.',
    },
    {
        title: 'Kramerspitz loop',
        start: '06-06 06:30',
        yearsAgo: 0,
        source: 'health',
        trail: TRAILS.kramerspitz,
        photos: ['meadow', 'alpine'],
        notes: 'Hot by nine among the dwarf pines. Two litres was not enough. Long lunch at the Stepbergalm.',
    },
    {
        title: 'Kuhflucht after work',
        start: '05-13 17:45',
        yearsAgo: 0,
        source: 'manual',
        figures: { durationSec: 5700, distanceM: 5200, ascentM: 260 },
        reachedPlaces: [PLACES.kuhflucht],
        notes: 'Left the phone at home. The falls were so full that the bridge was in the spray.',
    },
    {
        title: 'Eibsee shore path',
        start: '03-21 10:20',
        yearsAgo: 0,
        source: 'health',
        trail: TRAILS.eibsee,
        photos: ['lake', 'alpine'],
        reachedPlaces: [PLACES.eibsee],
        notes: 'The last ice was breaking up in the coves.',
    },
    {
        title: 'Jenner from the Königssee',
        start: '10-11 07:50',
        yearsAgo: 1,
        source: 'health',
        trail: TRAILS.jenner,
        photos: ['autumn', 'lake'],
        reachedPlaces: [PLACES.koenigssee],
        notes: 'Could hear the boatman’s trumpet echo from a thousand metres above the lake.',
    },
    {
        title: 'Triglav from Krma',
        start: '09-06 05:00',
        yearsAgo: 1,
        source: 'gpx',
        trail: TRAILS.triglav,
        photos: ['sunrise', 'mist'],
        notes: 'Helmet on from the hut. The summit ridge is airy but has a cable wherever you want one.',
    },
    {
        title: 'Galdhøpiggen from Spiterstulen',
        start: '08-07 08:00',
        yearsAgo: 1,
        source: 'health',
        trail: TRAILS.galdhoepiggen,
        photos: ['winter'],
        notes: 'Two false summits, boulders all day and new snow in August.',
    },
    {
        title: 'Besseggen',
        start: '08-04 08:35',
        yearsAgo: 1,
        source: 'health',
        trail: TRAILS.besseggen,
        photos: ['lake', 'alpine', 'meadow'],
        notes: 'First boat to Memurubu and back over the ridge. One lake green, the other almost black.',
    },
    {
        title: 'Watzmann Hocheck',
        start: '07-12 05:20',
        yearsAgo: 1,
        source: 'gpx',
        trail: TRAILS.watzmann,
        photos: ['alpenglow', 'alpine'],
        missedPlaces: [PLACES.watzmann],
        notes: 'Clouds were building in the west, so we left the Mittelspitze for another day. First thunder just as we reached the car.',
    },
    {
        title: 'Ben Nevis by the Mountain Track',
        start: '05-24 07:30',
        yearsAgo: 1,
        source: 'health',
        trail: TRAILS.benNevis,
        photos: ['mist'],
        notes: 'Sun in the glen, sleet on the plateau. Followed the cairns and saw nothing. Loved it.',
    },
    {
        title: 'Helvellyn by Striding Edge',
        start: '05-20 08:45',
        yearsAgo: 1,
        source: 'gpx',
        trail: TRAILS.helvellyn,
        photos: ['mist', 'meadow'],
        notes: 'Dry rock and hardly any wind, so we kept to the crest. Down by Swirral Edge.',
    },
    {
        title: 'Kranzberg for the sunset',
        start: '04-12 15:30',
        yearsAgo: 1,
        source: 'health',
        trail: TRAILS.kranzberg,
        photos: ['dusk'],
        notes: 'Down by head torch.',
    },
    {
        title: 'Partnachklamm in ice',
        start: '02-02 11:00',
        yearsAgo: 1,
        source: 'manual',
        figures: { durationSec: 8400, distanceM: 7400, ascentM: 210 },
        reachedPlaces: [PLACES.partnachklamm],
        notes: 'Icicles as tall as a house. The battery gave up in the cold before the entrance.',
    },
    {
        title: 'Mulhacén from the Alpujarras',
        start: '10-05 07:15',
        yearsAgo: 2,
        source: 'gpx',
        trail: TRAILS.mulhacen,
        photos: ['dusk', 'sunrise'],
        notes: 'Ibex at the lake under the summit. We think the line on the horizon was Africa.',
    },
    {
        title: 'Piz Boè',
        start: '09-08 08:10',
        yearsAgo: 2,
        source: 'gpx',
        trail: TRAILS.pizBoe,
        photos: ['alpine'],
        notes: 'First three-thousander. Like walking on the moon, with strudel.',
    },
    {
        title: 'Lac Blanc balcony',
        start: '08-18 07:40',
        yearsAgo: 2,
        source: 'health',
        trail: TRAILS.lacBlanc,
        photos: ['lake', 'alpine'],
        notes: 'Mont Blanc across the valley the whole way.',
    },
    {
        title: 'Schynige Platte to First',
        start: '07-27 08:25',
        yearsAgo: 2,
        source: 'gpx',
        trail: TRAILS.faulhorn,
        photos: ['meadow', 'alpine'],
        unlinkedPlaces: [PLACES.faulhorn],
        notes: 'Eiger, Mönch and Jungfrau on the right, Lake Brienz on the left. Just made the last gondola.',
    },
    {
        title: 'Säntis past the Seealpsee',
        start: '06-29 07:00',
        yearsAgo: 2,
        source: 'gpx',
        trail: TRAILS.saentis,
        photos: [],
        notes: '',
    },
    {
        title: 'Yr Wyddfa: Pyg up, Miners’ down',
        start: '05-11 07:20',
        yearsAgo: 2,
        source: 'gpx',
        trail: TRAILS.yrWyddfa,
        photos: ['mist'],
        notes: 'The cloud lifted for five minutes and there was the sea.',
    },
    {
        title: 'First walk around the Eibsee',
        start: '04-06 13:00',
        yearsAgo: 2,
        source: 'manual',
        figures: { durationSec: 7800, distanceM: 7300, ascentM: null },
        reachedPlaces: [PLACES.eibsee],
        notes: 'New boots, two blisters. Looked up at the Zugspitze and wondered.',
    },
];

/** Saved places that no hike has reached. */
export const PLANNED_PLACES = [PLACES.alpspitze, PLACES.watzmann];

export function getStartTime({ start, yearsAgo }: DemoHike): Date {
    const latestTime = endOfYesterday();
    const startTime = parse(start, 'MM-dd HH:mm', latestTime);
    return subYears(startTime, yearsAgo + (startTime > latestTime ? 1 : 0));
}
