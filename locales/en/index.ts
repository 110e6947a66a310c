import { common } from './common';
import { fields } from './fields';
import { lists } from './lists';
import { listTypes } from './listTypes';
import { sections } from './sections';
import { settings } from './settings';

export const en = {
  common,
  fields,
  lists,
  listTypes,
  sections,
  settings,
} as const;
