import type { Waypoint } from './generateRoute';
import { PLACES } from './places';

type WaypointInput = Waypoint | [lat: number, lon: number, altM: number];

function addBreak(waypoint: Waypoint, breakMin: number): Waypoint {
    return { ...waypoint, breakMin };
}

function buildTraverse(...inputs: WaypointInput[]): Waypoint[] {
    return inputs.map((input) =>
        Array.isArray(input) ? { lat: input[0], lon: input[1], altM: input[2] } : input,
    );
}

function buildLoop(...inputs: WaypointInput[]): Waypoint[] {
    return buildTraverse(...inputs, inputs[0]);
}

function buildOutAndBack(...inputs: WaypointInput[]): Waypoint[] {
    return buildTraverse(...inputs, ...inputs.slice(0, -1).reverse());
}

/** Approximate lines of real trails. They are for display, and unfit for navigation. */
// prettier-ignore
export const TRAILS = {
    kranzberg: buildLoop([47.4435, 11.2590, 920], [47.4520, 11.2530, 1040], [47.4590, 11.2370, 1140], addBreak(PLACES.kranzberg, 35), [47.4470, 11.2130, 1210], addBreak(PLACES.ferchensee, 15), [47.4350, 11.2230, 1075], PLACES.lautersee, [47.4385, 11.2490, 985]),
    kramerspitz: buildLoop([47.4950, 11.0780, 720], [47.5030, 11.0690, 1040], [47.5105, 11.0640, 1430], addBreak(PLACES.kramerspitz, 40), [47.5105, 11.0350, 1820], addBreak(PLACES.stepbergalm, 45), [47.4975, 11.0230, 1290], [47.4890, 11.0430, 940], [47.4905, 11.0620, 790]),
    eibsee: buildLoop([47.4570, 10.9905, 985], [47.4625, 10.9865, 980], [47.4640, 10.9760, 1005], addBreak({ lat: 47.4605, lon: 10.9640, altM: 1020 }, 20), [47.4540, 10.9565, 990], [47.4515, 10.9690, 1000], [47.4535, 10.9820, 982]),
    zugspitze: buildTraverse([47.4815, 11.1175, 730], PLACES.partnachklamm, [47.4440, 11.1120, 950], [47.4180, 11.0940, 1052], [47.4095, 11.0620, 1170], addBreak(PLACES.reintalangerhuette, 35), addBreak(PLACES.knorrhuette, 30), [47.4140, 10.9800, 2580], addBreak(PLACES.zugspitze, 20)),
    alpspitze: buildLoop([47.4525, 11.0715, 1650], [47.4410, 11.0610, 1705], [47.4392, 11.0510, 2033], addBreak(PLACES.alpspitze, 40), [47.4290, 11.0590, 2180], [47.4345, 11.0740, 1800], [47.4440, 11.0760, 1560]),
    herzogstand: buildLoop([47.5965, 11.3165, 810], [47.6030, 11.3200, 1230], [47.6075, 11.3135, 1575], addBreak(PLACES.herzogstand, 20), [47.6148, 11.2950, 1610], addBreak(PLACES.heimgarten, 45), [47.6020, 11.2860, 1420], [47.5950, 11.3010, 1130]),
    watzmann: buildOutAndBack([47.6025, 12.9240, 635], [47.5905, 12.9370, 1140], [47.5775, 12.9275, 1420], addBreak(PLACES.watzmannhaus, 25), addBreak(PLACES.hocheck, 35)),
    jenner: buildLoop([47.5925, 12.9900, 610], addBreak(PLACES.malerwinkel, 10), [47.5760, 13.0020, 1000], [47.5660, 13.0130, 1240], [47.5715, 13.0330, 1640], addBreak(PLACES.jenner, 40), [47.5835, 13.0300, 1500], [47.5950, 13.0200, 1130]),
    treCime: buildLoop([46.6123, 12.2960, 2320], [46.6150, 12.3100, 2344], addBreak(PLACES.forcellaLavaredo, 15), [46.6290, 12.3130, 2310], addBreak(PLACES.rifugioLocatelli, 50), [46.6335, 12.2990, 2180], [46.6265, 12.2880, 2283], [46.6170, 12.2840, 2315]),
    seceda: buildLoop([46.5660, 11.7330, 1560], [46.5790, 11.7230, 1950], [46.5900, 11.7200, 2210], addBreak(PLACES.seceda, 45), [46.5990, 11.7420, 2370], [46.5950, 11.7530, 2290], addBreak(PLACES.rifugioFirenze, 35), [46.5740, 11.7470, 1780]),
    pizBoe: buildLoop(PLACES.passoPordoi, [46.4950, 11.8140, 2480], [46.5020, 11.8135, 2848], [46.5045, 11.8230, 2900], addBreak(PLACES.pizBoe, 40), [46.5145, 11.8230, 2871], [46.5070, 11.8160, 2850], [46.5020, 11.8135, 2848], [46.4950, 11.8140, 2480]),
    oberrothorn: buildLoop([46.0172, 7.7700, 2288], [46.0168, 7.7870, 2570], addBreak(PLACES.stellisee, 25), [46.0135, 7.8090, 2620], [46.0225, 7.8050, 2980], addBreak(PLACES.oberrothorn, 35), [46.0225, 7.8050, 2980], [46.0310, 7.7930, 2620], [46.0320, 7.7770, 2215]),
    faulhorn: buildTraverse([46.6525, 7.9110, 1967], [46.6610, 7.9300, 2020], [46.6740, 7.9560, 2130], addBreak({ lat: 46.6700, lon: 7.9720, altM: 2344 }, 20), addBreak(PLACES.faulhorn, 45), addBreak(PLACES.bachalpsee, 25), [46.6605, 8.0535, 2167]),
    saentis: buildTraverse([47.2855, 9.4285, 868], addBreak(PLACES.seealpsee, 20), [47.2615, 9.3750, 1613], [47.2535, 9.3560, 2070], addBreak(PLACES.saentis, 15)),
    lacBlanc: buildLoop([46.0040, 6.9235, 1461], [45.9990, 6.9160, 1950], [45.9830, 6.9070, 2132], addBreak(PLACES.lacBlanc, 55), [45.9710, 6.8890, 2100], [45.9610, 6.8870, 1877], [45.9760, 6.9100, 1700], [45.9920, 6.9260, 1420]),
    triglav: buildOutAndBack([46.3880, 13.9060, 930], [46.3700, 13.8830, 1420], [46.3680, 13.8630, 1900], addBreak(PLACES.kredarica, 25), addBreak(PLACES.triglav, 30)),
    besseggen: buildTraverse([61.4905, 8.6290, 1005], [61.5010, 8.6530, 1420], [61.5040, 8.6900, 1520], addBreak({ lat: 61.5035, lon: 8.7130, altM: 1380 }, 25), addBreak(PLACES.besseggen, 10), [61.5065, 8.7530, 1743], [61.5040, 8.7930, 1370], [61.4948, 8.8125, 995]),
    galdhoepiggen: buildOutAndBack([61.6250, 8.4040, 1104], [61.6310, 8.3800, 1600], [61.6335, 8.3420, 2272], [61.6350, 8.3260, 2340], addBreak(PLACES.galdhoepiggen, 40)),
    benNevis: buildOutAndBack([56.8105, -5.0770, 20], [56.8000, -5.0560, 270], [56.8075, -5.0400, 610], [56.7985, -5.0370, 720], [56.7975, -5.0170, 1200], addBreak(PLACES.benNevis, 20)),
    helvellyn: buildLoop([54.5437, -2.9500, 155], [54.5375, -2.9700, 380], [54.5305, -2.9900, 710], [54.5255, -3.0050, 860], addBreak(PLACES.helvellyn, 30), [54.5340, -3.0090, 820], [54.5350, -2.9990, 660], [54.5490, -2.9830, 370]),
    yrWyddfa: buildLoop([53.0805, -4.0210, 359], [53.0785, -4.0420, 570], [53.0740, -4.0660, 720], [53.0730, -4.0790, 993], addBreak(PLACES.yrWyddfa, 25), [53.0730, -4.0790, 993], [53.0715, -4.0650, 605], [53.0715, -4.0440, 445], [53.0720, -4.0260, 410]),
    mulhacen: buildLoop([36.9690, -3.3310, 2150], [36.9960, -3.3330, 2160], addBreak(PLACES.refugioPoqueira, 30), [37.0400, -3.3260, 2850], [37.0525, -3.3250, 3060], addBreak(PLACES.mulhacen, 40), [37.0330, -3.3070, 3200], [37.0080, -3.3080, 2700], [36.9850, -3.3160, 2450]),
    picoRuivo: buildOutAndBack(PLACES.picoDoArieiro, [32.7410, -16.9360, 1700], [32.7440, -16.9400, 1560], [32.7530, -16.9370, 1545], addBreak(PLACES.picoRuivo, 40)),
};
