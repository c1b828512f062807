const MIN_WINDOW_M = 1;

/**
 * Returns a function for the mean, over distance, of the line through the samples within `radiusM`
 * of the sample at `index`. The window stops at the ends of the line. Calls in order of `index`
 * take constant time.
 */
export function createMovingMean(
    distancesM: number[],
    values: number[],
): (index: number, radiusM: number) => number {
    const lastIndex = values.length - 1;
    const areas = new Float64Array(values.length);
    const slopes = new Float64Array(values.length);
    for (let index = 0; index < lastIndex; index++) {
        const stepM = distancesM[index + 1] - distancesM[index];
        areas[index + 1] = areas[index] + (stepM * (values[index] + values[index + 1])) / 2;
        slopes[index] = stepM > 0 ? (values[index + 1] - values[index]) / stepM : 0;
    }

    function createIntegral(): (distanceM: number) => number {
        let index = 0;
        return (distanceM) => {
            while (index < lastIndex && distancesM[index + 1] <= distanceM) {
                index++;
            }
            while (distancesM[index] > distanceM) {
                index--;
            }
            const offsetM = distanceM - distancesM[index];
            return areas[index] + offsetM * (values[index] + (slopes[index] * offsetM) / 2);
        };
    }

    const firstM = distancesM[0];
    const lastM = distancesM[lastIndex];
    const getAreaToStart = createIntegral();
    const getAreaToEnd = createIntegral();
    return (index, radiusM) => {
        const centerM = distancesM[index];
        const startM = centerM - radiusM > firstM ? centerM - radiusM : firstM;
        const endM = centerM + radiusM < lastM ? centerM + radiusM : lastM;
        return endM - startM < MIN_WINDOW_M
            ? values[index]
            : (getAreaToEnd(endM) - getAreaToStart(startM)) / (endM - startM);
    };
}
