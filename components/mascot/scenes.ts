import type { ComponentProps, ComponentType } from 'react';

import type { TintName } from '@/lib/design/theme';

import * as device from './deviceDrawings';
import * as list from './listDrawings';
import type { Puffin } from './Puffin';

export interface Scene {
  tint: TintName;
  /** Drawn in front of the mascot. */
  Drawing: ComponentType;
  eye?: ComponentProps<typeof Puffin>['eye'];
}

export const scenes = {
  noLists: { tint: 'yellow', Drawing: list.Checklist },
  noItems: { tint: 'teal', Drawing: list.BlankPageAndPencil },
  allDone: { tint: 'yellow', Drawing: device.Confetti, eye: 'happy' },
  emptyBundle: { tint: 'teal', Drawing: list.OpenBox },
  noResults: { tint: 'blue', Drawing: list.Magnifier },
  notFound: { tint: 'purple', Drawing: list.Signpost },
  error: { tint: 'red', Drawing: list.TrafficCone, eye: 'closed' },
  recovery: { tint: 'blue', Drawing: list.LifeRing },
  today: { tint: 'green', Drawing: list.SunAndMug, eye: 'happy' },
  reminders: { tint: 'blue', Drawing: list.CalendarAndBell },
  gestures: { tint: 'purple', Drawing: list.SwipedRow },
  listOptions: { tint: 'green', Drawing: list.Switches },
  threeStates: { tint: 'blue', Drawing: list.ThreeBoxes },
  outlines: { tint: 'purple', Drawing: list.OutlinePage },
  privacy: { tint: 'green', Drawing: list.Shield, eye: 'happy' },
  documents: { tint: 'yellow', Drawing: device.Folder },
  sharedFiles: { tint: 'blue', Drawing: device.Envelope },
  spreadsheet: { tint: 'green', Drawing: device.Spreadsheet },
  media: { tint: 'purple', Drawing: device.Photo },
  attachments: { tint: 'red', Drawing: device.Headphones, eye: 'happy' },
  trash: { tint: 'green', Drawing: device.Bin, eye: 'happy' },
  backups: { tint: 'teal', Drawing: device.UploadCloud },
  offline: { tint: 'blue', Drawing: device.RainCloud, eye: 'closed' },
  places: { tint: 'yellow', Drawing: device.Globe },
  map: { tint: 'green', Drawing: device.FoldedMap },
  watch: { tint: 'purple', Drawing: device.Watch },
  tablets: { tint: 'yellow', Drawing: device.Tablet },
} satisfies Record<string, Scene>;
