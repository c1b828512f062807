/** Returns the lower of the two middle values when the count is even. */
export function getMedian(values: ArrayLike<number>): number {
    return Float64Array.from(values).sort()[(values.length - 1) >> 1];
}
