/** A video with the system's controls. It fills its parent, and plays until it unmounts. */
export interface VideoPlayerProps {
    uri: string;
    /** Called when the file is missing or undecodable. */
    onError: () => void;
}
