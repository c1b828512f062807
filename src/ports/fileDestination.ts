import type { PickedDirectory } from './directoryPicker';
import type { FileSharer } from './fileSharer';

/** Where the hiker sends a backup or an export. */
export type FileDestination =
    | { type: 'directory'; directory: PickedDirectory }
    | {
          type: 'shareSheet';
          fileSharer: FileSharer;
          /** True on Android, where the receiving app may read the file after the sheet closes. */
          isReadAfterClosing: boolean;
      };
