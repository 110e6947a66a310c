export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_TEXT_FILE_MEGABYTES = 20;
export const MAX_TEXT_FILE_BYTE_COUNT = MAX_TEXT_FILE_MEGABYTES * 1024 * 1024;
export const MAX_XML_DEPTH = 100;

/** Thrown by a reader to refuse the whole file. `message` is shown to the user. */
export class ImportRefusal extends Error {}
