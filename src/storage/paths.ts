/** Paths relative to the document directory. One directory holds the whole journal. */
export const JOURNAL_DIRECTORY = 'journal/';
export const JOURNAL_FILE_NAME = 'journal.db';

/** Contains only `media/`, so a backup can archive it without a copy. */
export const ATTACHMENT_DIRECTORY = `${JOURNAL_DIRECTORY}attachments/`;
export const MEDIA_DIRECTORY = `${ATTACHMENT_DIRECTORY}media/`;

/** A restore builds the new journal under this directory, at the same relative paths. */
export const STAGING_DIRECTORY = 'restore/';
export const PREVIOUS_JOURNAL_DIRECTORY = `${STAGING_DIRECTORY}previous/`;

/** Erasing all data renames the journal's directory to this, and then deletes it. */
export const ERASED_DIRECTORY = 'erased/';

/** Relative to the cache directory. Holds the copy of the bundled gazetteer. */
export const GAZETTEER_DIRECTORY = 'gazetteer/';

/** Relative to the cache directory. Holds copies that last for one operation. */
export const TEMPORARY_DIRECTORY = 'temporary/';

/** Relative to the cache directory. Any file in it can be deleted, and is rebuilt on demand. */
export const THUMBNAIL_DIRECTORY = 'thumbnails/';

/** Relative to the cache directory. The Expo modules of these names write their results here. */
export const IMAGE_PICKER_DIRECTORY = 'ImagePicker/';
export const IMAGE_MANIPULATOR_DIRECTORY = 'ImageManipulator/';
export const VIDEO_THUMBNAILS_DIRECTORY = 'VideoThumbnails/';
