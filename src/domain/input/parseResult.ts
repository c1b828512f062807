/** A parsed input, or a message for the hiker that names the cause. */
export type ParseResult<Value> =
    { value: Value; errorMessage?: undefined } | { errorMessage: string };
