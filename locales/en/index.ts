import { common } from './common';
import { fields } from './fields';
import { lists } from './lists';
import { listTypes } from './listTypes';
import { settings } from './settings';

export const en = {
  common,
  fields,
  lists,
  listTypes,
  settings,
} as const;
