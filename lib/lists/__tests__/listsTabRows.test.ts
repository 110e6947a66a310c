import { LISTS_TAB_OWNER_ID } from '@/lib/model/section';
import { buildBundle, buildList, buildOperationContext, buildSection } from '@/test/builders';

import { buildListsTabRows, getDropTarget } from '../listsTabRows';

const section = buildSection(LISTS_TAB_OWNER_ID);
const sectionList = buildList({ sectionId: section.id });
const bundle = buildBundle();
const bundleList = buildList({ bundleId: bundle.id });
const topLevelList = buildList();
const context = buildOperationContext({
  sections: [section],
  bundles: [bundle],
  lists: [sectionList, bundleList, topLevelList],
});

test('entries without a section come first, and the lists of a bundle have no row', () => {
  expect(buildListsTabRows(context).map(({ id }) => id)).toEqual([
    bundle.id,
    topLevelList.id,
    section.id,
    sectionList.id,
  ]);
});

test('a collapsed section has only its header, which still counts its entries', () => {
  const data = buildOperationContext({
    sections: [{ ...section, collapsed: true }],
    lists: [sectionList],
  });

  expect(buildListsTabRows(data)).toMatchObject([{ kind: 'section', entryCount: 1 }]);
});

test('a list whose bundle no longer exists is shown at the top level', () => {
  const data = buildOperationContext({ lists: [bundleList] });

  expect(buildListsTabRows(data)).toMatchObject([{ id: bundleList.id }]);
});

test('a row dropped below a header is the first entry of that section', () => {
  expect(getDropTarget(buildListsTabRows(context), 3)).toEqual({ sectionId: section.id, index: 0 });
});

test('a row dropped above every header has no section', () => {
  expect(getDropTarget(buildListsTabRows(context), 1)).toEqual({ sectionId: undefined, index: 1 });
});
