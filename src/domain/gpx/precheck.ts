import { UserFacingError } from '../errors';
import { MAX_POINT_COUNT, REFUSALS } from './refusals';
import type { ChunkConsumer } from './types';

const POINT_TAG_PATTERN = /[<:](?:trk|rte|w)pt\s+l/g;
const END_TAG_PATTERN = /[/:]gpx\s*>/;
const OVERLAP_LENGTH = 64;

/**
 * Refuses a truncated file, or one with too many points, in a fraction of the time that parsing
 * takes. It may miss a tag that spans two chunks; the parser makes the exact checks.
 */
export function createPrecheck(): ChunkConsumer<string, void> {
    let pointCount = 0;
    let hasEndTag = false;
    let previousTail = '';
    return {
        write(text) {
            pointCount += text.match(POINT_TAG_PATTERN)?.length ?? 0;
            if (pointCount > MAX_POINT_COUNT) {
                throw new UserFacingError(REFUSALS.tooManyPoints);
            }
            hasEndTag ||= END_TAG_PATTERN.test(previousTail + text);
            previousTail = text.slice(-OVERLAP_LENGTH);
        },
        end() {
            if (pointCount > 0 && !hasEndTag) {
                throw new UserFacingError(REFUSALS.truncated);
            }
        },
    };
}
