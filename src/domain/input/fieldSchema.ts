import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import type { ParseResult } from './parseResult';

/**
 * Returns the schema of one form field. An input equal to `savedInput` gives undefined, so that a
 * stored value never takes a round trip through its rounded display text.
 */
export function createFieldSchema<Input, Value>(
    parseInput: (input: Input) => ParseResult<Value>,
    savedInput: Input | undefined,
): z.ZodType<Value | undefined, Input> {
    return z.custom<Input>().transform((input, context) => {
        if (isEqual(input, savedInput)) {
            return undefined;
        }
        const result = parseInput(input);
        if (result.errorMessage !== undefined) {
            context.addIssue(result.errorMessage);
            return z.NEVER;
        }
        return result.value;
    });
}

/** The parser of a field whose control can only produce valid values. */
export function acceptInput<Input>(input: Input): ParseResult<Input> {
    return { value: input };
}
