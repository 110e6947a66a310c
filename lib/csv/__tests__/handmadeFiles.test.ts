import { importFile } from '@/test/importFile';

test('a Waypoint column is the name, also beside a Description column', async () => {
  const { rows } = await importFile('Waypoint,Mile,Description\nHauser Creek,15.4,dry\n');

  expect(rows).toMatchObject([{ name: 'Hauser Creek', note: 'dry' }]);
});

test('hemisphere letters give the signs of a latitude and a longitude', async () => {
  const { rows } = await importFile(
    'Name,Lat,Long\nCampo,32.5897 N,116.4669° W\nBluff,46.6 S,168.3 E\n',
  );

  expect(rows).toMatchObject([
    { coordinate: '32.5897, -116.4669' },
    { coordinate: '-46.6, 168.3' },
  ]);
});

test('a "Got it?" column gives the state', async () => {
  const { rows } = await importFile('Item,Qty,Got it?\nMilk,2,TRUE\nEggs,6,FALSE\n');

  expect(rows).toMatchObject([{ state: 'completed' }, { state: 'normal' }]);
});

test('an unknown column with one repeated value is not the title', async () => {
  const { rows } = await importFile(
    'Date,Wallet,Shop name,Amount\n2026-12-30,Main,Bakery,-4.50\n2026-12-31,Main,Kiosk,-2.00\n',
  );

  expect(rows).toMatchObject([{ title: 'Bakery' }, { title: 'Kiosk' }]);
});

test('a DKB statement gives the payee as the title, and a booked row is cleared', async () => {
  const { rows } = await importFile(
    'Buchungsdatum;Status;Zahlungspflichtige*r;Zahlungsempfänger*in;Betrag (€)\n30.12.26;Gebucht;Max;REWE;-23,45\n',
  );

  expect(rows).toMatchObject([{ title: 'REWE', state: 'completed', amount: '-23.45' }]);
});

test('"Done" is completed in a status column whose other words are unknown', async () => {
  const { rows } = await importFile('Task,Status\nCall,Waiting\nMow,Doing\nPay,Done\n');

  expect(rows.map(({ state }) => state)).toEqual(['normal', 'normal', 'completed']);
});

test('a day in "Completed At" completes the task', async () => {
  const { rows } = await importFile('Task,Completed At\nCall,2026-01-05\nMow,\n');

  expect(rows.map(({ state }) => state)).toEqual(['completed', 'normal']);
});

test('three dated amounts that are all positive are expenses', async () => {
  const { list } = await importFile(
    `Date,Description,Amount\n${'2026-01-20,Tea,3.00\n'.repeat(3)}`,
  );

  expect(list.type).toBe('expenditures');
});

test('degrees and minutes in two columns give a coordinate', async () => {
  const { rows } = await importFile(
    "Name,Latitude,Longitude\nHut,46°30'N,8°15'W\nPeak,47°0'N,8°45'E\n",
  );

  expect(rows).toMatchObject([{ coordinate: '46.5, -8.25' }, { coordinate: '47, 8.75' }]);
});
