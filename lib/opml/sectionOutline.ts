/** The `type` of a top-level outline that stands for a section. */
export const SECTION_OUTLINE_TYPE = 'section';
