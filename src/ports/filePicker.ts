export interface PickedFile {
    name: string;
    /** May be a `content:` URI or the hiker's own file: copy it, and never move or delete it. */
    uri: string;
    sizeBytes: number | null;
}

/** The system's document picker. */
export interface FilePicker {
    /** Resolves with an empty list when the hiker cancels. */
    pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}
