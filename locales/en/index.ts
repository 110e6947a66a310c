import { common } from './common';
import { drafts } from './drafts';
import { fields } from './fields';
import { files } from './files';
import { links } from './links';
import { listDetail } from './listDetail';
import { listEditor } from './listEditor';
import { lists } from './lists';
import { listTypes } from './listTypes';
import { sections } from './sections';
import { settings } from './settings';
import { today } from './today';
import { trash } from './trash';
import { watch } from './watch';
import { watchApp } from './watchApp';

export const en = {
  common,
  drafts,
  fields,
  files,
  links,
  listDetail,
  listEditor,
  lists,
  listTypes,
  sections,
  settings,
  today,
  trash,
  watch,
  watchApp,
} as const;
