/** The part of saxen that the GPX parser uses. The package ships no types. */
declare module 'saxen' {
    interface ParserEvents {
        openTag(name: string, getAttributes: () => Record<string, string | undefined>): void;
        closeTag(name: string): void;
        text(text: string): void;
        cdata(text: string): void;
        error(error: Error): void;
    }

    export class Parser {
        on<Name extends keyof ParserEvents>(name: Name, listener: ParserEvents[Name]): this;
        write(xml: string): this;
        end(): void;
    }

    /** Replaces the predefined entities and character references, and leaves any other as text. */
    export function decode(text: string): string;
}
