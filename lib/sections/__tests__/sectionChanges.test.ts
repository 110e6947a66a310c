import { applyRowChanges } from '@/lib/changes/changeSet';
import { getOwnedSections } from '@/lib/changes/operationContext';
import { buildOperationContext, buildSection } from '@/test/builders';

import { shiftSection } from '../sectionChanges';

const first = buildSection('owner', { title: 'First' });
const second = buildSection('owner', { title: 'Second' });
const context = buildOperationContext({ sections: [first, buildSection('otherOwner'), second] });

test('shifting the first section down puts it after the next one of its owner', () => {
  const sections = applyRowChanges(context.sections, shiftSection(context, first.id, 1).sections);

  expect(getOwnedSections(sections, 'owner').map(({ title }) => title)).toEqual([
    'Second',
    'First',
  ]);
});

test('shifting the first section up changes nothing', () => {
  expect(shiftSection(context, first.id, -1)).toEqual({});
});
