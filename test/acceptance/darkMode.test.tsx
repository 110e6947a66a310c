import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { themes, type Theme } from '@/lib/design/theme';
import { t } from '@/locales/i18n';
import { TABS } from '@/screens/root/TabBar';

import { buildBundle, buildItem, buildList } from '../builders';
import { renderApp } from '../renderApp';

const bundle = buildBundle();
const list = buildList();
const item = buildItem(list, { title: 'Tent' });

/** Every text and background colour that is on screen. */
function getRenderedColors(): Set<unknown> {
  const hostElements = screen.UNSAFE_root.findAll(
    ({ type }: { type: unknown }) => typeof type === 'string',
  );
  return new Set(
    hostElements.flatMap(({ props }: { props: { style?: object } }) => {
      const style: Record<string, unknown> = { ...StyleSheet.flatten(props.style) };
      return [style.color, style.backgroundColor];
    }),
  );
}

function getDistinctiveColors({ colors }: Theme): string[] {
  return [colors.background, colors.secondaryText, colors.mutedFill, colors.accentIcon];
}

test.each([
  ...TABS.map(({ routeName, labelKey }) => [
    `the ${t(labelKey)} tab`,
    routeName === 'index' ? '/' : `/${routeName}`,
  ]),
  ['a bundle', `/bundles/${bundle.id}`],
  ['the List Editor', `/lists/${list.id}/edit`],
  ['List Detail', `/lists/${list.id}`],
  ['Quick Look', `/lists/${list.id}/items/${item.id}`],
  ['the Item Editor', `/lists/${list.id}/items/${item.id}/edit`],
])('check 12: switching the device to dark mode changes the colors of %s', async (_name, url) => {
  const { services } = await renderApp({
    data: { bundles: [bundle], lists: [list], items: [item] },
    url,
  });
  await screen.findAllByRole('heading');
  expect(screen.queryByText('Nothing to see here')).toBeNull();
  expect(getRenderedColors()).toContain(themes.light.colors.background);

  await act(async () => services.colorScheme.setColorScheme('dark'));

  const colors = getRenderedColors();
  expect(colors).toContain(themes.dark.colors.background);
  expect(getDistinctiveColors(themes.light).filter((color) => colors.has(color))).toEqual([]);
});
