import type { PlaceKind, Spot } from '../../src/domain/place';
import type { Position } from './generatePath';

export type DemoPlace = Spot & Position & { notes: string };

function definePlace(
    name: string,
    kind: PlaceKind,
    [lat, lon, altM]: [number, number, number],
    notes = '',
): DemoPlace {
    return { name, kind, lat, lon, altM, notes, providerId: null };
}

// prettier-ignore
export const PLACES = {
    zugspitze: definePlace('Zugspitze', 'summit', [47.4212, 10.9863, 2962], 'Be at the cross before the first cable car and you have it to yourself.'),
    alpspitze: definePlace('Alpspitze', 'summit', [47.4295, 11.0478, 2628]),
    kramerspitz: definePlace('Kramerspitz', 'summit', [47.507, 11.0473, 1985], 'South-facing and no water on the way. Start early.'),
    kranzberg: definePlace('Hoher Kranzberg', 'summit', [47.4514, 11.2286, 1391], 'The home mountain. Goes in almost any weather.'),
    lautersee: definePlace('Lautersee', 'lake', [47.4375, 11.235, 1016]),
    ferchensee: definePlace('Ferchensee', 'lake', [47.439, 11.213, 1060]),
    eibsee: definePlace('Eibsee', 'lake', [47.456, 10.975, 973], 'The coves on the north shore are best for a swim.'),
    stepbergalm: definePlace('Stepbergalm', 'hut', [47.5092, 11.0211, 1583], 'Kaiserschmarrn. Cash only.'),
    reintalangerhuette: definePlace('Reintalangerhütte', 'hut', [47.4053, 11.0358, 1369]),
    knorrhuette: definePlace('Knorrhütte', 'hut', [47.4100, 11.0128, 2051]),
    partnachklamm: definePlace('Partnachklamm', 'other', [47.4650, 11.1215, 780]),
    kuhflucht: definePlace('Kuhfluchtwasserfälle', 'waterfall', [47.5303, 11.1319, 880], 'Loudest during the snowmelt.'),
    herzogstand: definePlace('Herzogstand', 'summit', [47.6134, 11.3086, 1731]),
    heimgarten: definePlace('Heimgarten', 'summit', [47.6127, 11.281, 1791]),
    watzmannhaus: definePlace('Watzmannhaus', 'hut', [47.5712, 12.9336, 1930]),
    hocheck: definePlace('Hocheck', 'summit', [47.5585, 12.9237, 2651]),
    watzmann: definePlace('Watzmann', 'summit', [47.5545, 12.9220, 2713], 'Needs a dry, settled day. Next summer.'),
    jenner: definePlace('Jenner', 'summit', [47.5758, 13.0205, 1874]),
    malerwinkel: definePlace('Malerwinkel', 'viewpoint', [47.5825, 12.9935, 640]),
    koenigssee: definePlace('Königssee', 'lake', [47.553, 12.976, 603]),
    rifugioLocatelli: definePlace('Rifugio Locatelli', 'hut', [46.6369, 12.3106, 2405]),
    forcellaLavaredo: definePlace('Forcella Lavaredo', 'pass', [46.6224, 12.3115, 2454]),
    seceda: definePlace('Seceda', 'summit', [46.6006, 11.7258, 2519]),
    rifugioFirenze: definePlace('Rifugio Firenze', 'hut', [46.5870, 11.7590, 2037]),
    pizBoe: definePlace('Piz Boè', 'summit', [46.5092, 11.8283, 3152]),
    passoPordoi: definePlace('Passo Pordoi', 'pass', [46.4878, 11.8128, 2239]),
    stellisee: definePlace('Stellisee', 'lake', [46.0134, 7.8004, 2537], 'The reflection only lasts until the wind gets up, around nine.'),
    oberrothorn: definePlace('Oberrothorn', 'summit', [46.0274, 7.8127, 3414]),
    bachalpsee: definePlace('Bachalpsee', 'lake', [46.6695, 8.021, 2265]),
    faulhorn: definePlace('Faulhorn', 'summit', [46.6749, 7.9994, 2681]),
    saentis: definePlace('Säntis', 'summit', [47.2494, 9.3433, 2502]),
    seealpsee: definePlace('Seealpsee', 'lake', [47.2684, 9.4008, 1141]),
    lacBlanc: definePlace('Lac Blanc', 'lake', [45.9826, 6.8895, 2352]),
    kredarica: definePlace('Triglavski dom na Kredarici', 'hut', [46.3789, 13.8488, 2515]),
    triglav: definePlace('Triglav', 'summit', [46.3783, 13.8366, 2864]),
    besseggen: definePlace('Besseggen', 'viewpoint', [61.504, 8.729, 1520]),
    galdhoepiggen: definePlace('Galdhøpiggen', 'summit', [61.6364, 8.3125, 2469]),
    benNevis: definePlace('Ben Nevis', 'summit', [56.7969, -5.0036, 1345]),
    helvellyn: definePlace('Helvellyn', 'summit', [54.5271, -3.0173, 950]),
    yrWyddfa: definePlace('Yr Wyddfa', 'summit', [53.0685, -4.0762, 1085]),
    mulhacen: definePlace('Mulhacén', 'summit', [37.0533, -3.3114, 3479]),
    refugioPoqueira: definePlace('Refugio Poqueira', 'hut', [37.0275, -3.324, 2500]),
    picoRuivo: definePlace('Pico Ruivo', 'summit', [32.7589, -16.9425, 1862]),
    picoDoArieiro: definePlace('Pico do Arieiro', 'summit', [32.7356, -16.9286, 1818]),
};

export function findPlacesOnTrail(trail: readonly Position[]): DemoPlace[] {
    return Object.values(PLACES).filter((place) =>
        trail.some(({ lat, lon }) => lat === place.lat && lon === place.lon),
    );
}
