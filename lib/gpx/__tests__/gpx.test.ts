import { buildFormatContext, buildItem, buildList } from '@/test/builders';
import { importFile, readFileContent } from '@/test/importFile';

import { writeGpx } from '../writeGpx';

const TRACK = '<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>';
const importGpx = (body: string) =>
  importFile(`<?xml version="1.0"?>\n<gpx>${body}</gpx>`, { fileName: 'trip' });

test('a waypoint keeps its name, description and elevation', async () => {
  const { list, items } = await importGpx(
    '<wpt lat="45.5" lon="-14.25"><ele>12</ele><name>Škocjan</name><cmt>Škocjan</cmt><desc>Caves</desc></wpt>',
  );

  expect(list.type).toBe('waypoints');
  expect(items).toMatchObject([
    {
      title: 'Škocjan',
      content: 'Caves\nElevation: 12 m',
      coordinate: { latitude: 45.5, longitude: -14.25 },
    },
  ]);
});

test('a waypoint with a latitude of 95 fails alone', async () => {
  const { items, errors } = await importGpx('<wpt lat="1" lon="2"/><wpt lat="95" lon="2"/>');

  expect(items).toHaveLength(1);
  expect(errors).toMatchObject([{ row: 2 }]);
});

test('a route becomes a section', async () => {
  const { rows } = await importGpx('<rte><name>Day 1</name><rtept lat="1" lon="2"/></rte>');

  expect(rows).toMatchObject([{ section: 'Day 1' }]);
});

test('a track beside waypoints is left out with a notice', async () => {
  expect((await importGpx(`<wpt lat="1" lon="2"/>${TRACK}`)).notices).toEqual([
    expect.stringContaining('track'),
  ]);
});

test('a file with only a track is refused', async () => {
  expect(await readFileContent(`<gpx>${TRACK}</gpx>`)).toMatchObject({
    message: expect.stringContaining('track'),
  });
});

test('export then import keeps the names, notes, links and categories', async () => {
  const list = buildList({ type: 'waypoints', name: 'Ridge & <river>' });
  const values = {
    title: 'Café "Summit"',
    content: 'Open < 5 pm\nCash & card',
    url: 'https://example.com/?a=1&b=2',
    category: 'Food',
    coordinate: { latitude: -0.0000001, longitude: 151.2 },
  };

  const imported = await importFile(
    writeGpx({ list, sections: [], items: [buildItem(list, values)] }, buildFormatContext()),
  );

  expect(imported.list.name).toBe(list.name);
  expect(imported.items).toMatchObject([values]);
});

test.each([
  ['waypoints', (text: string) => text, 3000],
  ['waypoints in a comment', (text: string) => `<!--${text}-->`, 0],
])('a file of several batches with 3,000 %s gives the right count', async (_name, wrap, count) => {
  const waypoint = '<wpt lat="46.5" lon="8.25"><name>Hut</name></wpt>';

  const { items } = await importFile(`<gpx>${wrap(waypoint.repeat(3000))}${waypoint}</gpx>`);

  expect(items).toHaveLength(count + 1);
});
