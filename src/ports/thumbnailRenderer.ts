/** Each method writes a new JPEG in the cache directory, and resolves with its URI. */
export interface ThumbnailRenderer {
    /** Applies the EXIF orientation. Rejects when the image is missing or undecodable. */
    resizeImage(imageUri: string, shortEdgePx: number): Promise<string>;
    extractVideoFrame(videoUri: string): Promise<string>;
}
