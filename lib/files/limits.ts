export const MAX_APP_FILE_BYTE_COUNT = 100_000_000;
export const MAX_APP_FILE_ITEM_COUNT = 100_000;

/** The deepest value of a valid file, an amount in an item's fields, is at depth 8. */
export const MAX_JSON_DEPTH = 16;

/** Bounds on an archive's compressed parts. Its attachments are stored as they are. */
export const MAX_UNPACKED_BLOCK_BYTE_COUNT = 100_000_000;
export const MAX_UNPACKED_ARCHIVE_BYTE_COUNT = 500_000_000;

/** An app file is built in memory at several times its size, so more goes into an archive. */
export const MAX_INLINE_ATTACHMENT_BYTE_COUNT = 20_000_000;
