import { Parser } from 'saxen';

import { UserFacingError } from '../errors';
import { createDocumentBuilder } from './documentBuilder';
import { REFUSALS } from './refusals';
import type { ChunkConsumer, GpxDocument } from './types';
import { decodeEntities } from './values';

const MAX_DEPTH = 100;
/** saxen scans an unfinished token again for each chunk, so an endless one takes quadratic time. */
const MAX_TOKEN_LENGTH = 4_000_000;

/** A streaming parser. It never reads a DTD, so a declared entity stays as text. */
export function createGpxParser(): ChunkConsumer<string, GpxDocument> {
    const builder = createDocumentBuilder();
    const openNames: string[] = [];
    let hasStarted = false;
    let hasRoot = false;
    let isEnding = false;
    let lengthSinceLastTag = 0;
    /** The text of the innermost element, or null once it has had a child. */
    let leafText: string | null = null;

    function throwMalformedError(): never {
        const cause = isEnding ? REFUSALS.truncated : REFUSALS.damaged;
        throw new UserFacingError(hasRoot ? cause : REFUSALS.notGpx);
    }

    const parser = new Parser()
        .on('openTag', (qualifiedName, getAttributes) => {
            const colonIndex = qualifiedName.indexOf(':');
            const name = colonIndex === -1 ? qualifiedName : qualifiedName.slice(colonIndex + 1);
            const depth = openNames.push(name);
            if (depth === 1 ? name !== 'gpx' : depth > MAX_DEPTH) {
                throwMalformedError();
            }
            hasRoot = true;
            lengthSinceLastTag = 0;
            leafText = '';
            builder.openElement(name, depth, getAttributes);
        })
        .on('closeTag', () => {
            const depth = openNames.length;
            builder.closeElement(openNames.pop() ?? '', depth, leafText ?? '');
            leafText = null;
        })
        .on('text', (text) => {
            if (leafText !== null) {
                leafText += text.includes('&') ? decodeEntities(text) : text;
            }
        })
        .on('cdata', (text) => {
            if (leafText !== null) {
                leafText += text;
            }
        })
        .on('error', throwMalformedError);

    return {
        write(text) {
            const startsAsXml = hasStarted || /^\s*(<|$)/.test(text);
            hasStarted ||= /\S/.test(text);
            if (!startsAsXml || lengthSinceLastTag > MAX_TOKEN_LENGTH) {
                throwMalformedError();
            }
            lengthSinceLastTag += text.length;
            parser.write(text);
        },
        end() {
            if (!hasStarted) {
                throw new UserFacingError(REFUSALS.empty);
            }
            isEnding = true;
            parser.end();
            return hasRoot ? builder.getDocument() : throwMalformedError();
        },
    };
}
