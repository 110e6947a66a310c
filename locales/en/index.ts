import { attachments } from './attachments';
import { backups } from './backups';
import { cloud } from './cloud';
import { common } from './common';
import { drafts } from './drafts';
import { fields } from './fields';
import { fileExport } from './fileExport';
import { fileImport } from './fileImport';
import { importReview } from './importReview';
import { files } from './files';
import { gps } from './gps';
import { help } from './help';
import { helpListTypes } from './helpListTypes';
import { helpTopics } from './helpTopics';
import { itemEditor } from './itemEditor';
import { links } from './links';
import { listDetail } from './listDetail';
import { listEditor } from './listEditor';
import { listPreview } from './listPreview';
import { lists } from './lists';
import { listTypes } from './listTypes';
import { map } from './map';
import { media } from './media';
import { places } from './places';
import { quickLook } from './quickLook';
import { sections } from './sections';
import { settings } from './settings';
import { tablet } from './tablet';
import { today } from './today';
import { trash } from './trash';
import { watch } from './watch';
import { watchApp } from './watchApp';

export const en = {
  attachments,
  backups,
  cloud,
  common,
  drafts,
  fields,
  fileExport,
  fileImport,
  files,
  gps,
  help,
  helpListTypes,
  helpTopics,
  importReview,
  itemEditor,
  links,
  listDetail,
  listEditor,
  listPreview,
  lists,
  listTypes,
  map,
  media,
  places,
  quickLook,
  sections,
  settings,
  tablet,
  today,
  trash,
  watch,
  watchApp,
} as const;
