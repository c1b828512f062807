/** The system's share sheet. */
export interface FileSharer {
    /** Resolves when the sheet closes. The platforms report a cancellation as a success. */
    shareFile(fileUri: string, mimeType: string): Promise<void>;
}
