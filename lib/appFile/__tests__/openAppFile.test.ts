import { ignoreProgress } from '@/lib/async/progress';
import { decodeUtf8, encodeUtf8 } from '@/lib/files/bytes';
import { parseEncryptionKey } from '@/lib/files/encryptionKey';
import { MAX_APP_FILE_BYTE_COUNT } from '@/lib/files/limits';
import { buildItem, buildList, buildMedia } from '@/test/builders';
import { nodeCryptography } from '@/test/fakes/nodeCryptography';
import {
  createSharedFile,
  FIXTURE_KEY_TEXT,
  readFixture,
  toByteSource,
  wrapContent,
} from '@/test/files';

import { openAppFile } from '../openAppFile';

async function readFile(bytes: Uint8Array, key?: Uint8Array) {
  const file = await openAppFile(toByteSource(bytes), nodeCryptography, key);
  return { summary: file.summary, lists: await file.readLists(ignoreProgress) };
}

const list = buildList({ type: 'outline' });

function buildFile(listValues: object, allItemValues: object[] = [], attachments: object[] = []) {
  const items = allItemValues.map((values) => ({ ...buildItem(list), ...values }));
  const lists = [{ list: { ...list, ...listValues }, sections: [], items }];
  return wrapContent({ bundles: [], lists, attachments });
}

describe('version 2', () => {
  const bytes = readFixture('version2.puffling');
  const text = decodeUtf8(bytes);

  test('the fixture opens with every value that it holds', async () => {
    const { content } = JSON.parse(text);

    const { summary, lists } = await readFile(bytes);

    expect(lists).toEqual(content.lists);
    expect(summary).toMatchObject({ currency: 'ISK', bundles: content.bundles });
  });

  test('a file that an editor has indented still opens', async () => {
    const indentedText = JSON.stringify(JSON.parse(text), null, 2);

    await expect(readFile(encodeUtf8(indentedText))).resolves.toBeDefined();
  });

  test.each([
    ['a changed letter', text.replace('Iceland', 'Ireland'), 'damaged'],
    ['a missing end', text.slice(0, -40), 'truncated'],
    ['no bytes', '', 'truncated'],
    ['version 3', '{"format":"puffling","version":3}', 'newerVersion'],
    ['the JSON of another app', '{"name":"x","version":7}', 'notAppFile'],
    ['a photo', '\u00ff\u00d8\u00ff\u00e0JFIF', 'notAppFile'],
    ['deep nesting', `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 'tooDeep'],
  ])('a file with %s is refused', async (_name, fileText, reason) => {
    await expect(readFile(encodeUtf8(fileText))).rejects.toMatchObject({ reason });
  });

  test('a file above 100 MB is refused without being read', async () => {
    const source = { byteCount: MAX_APP_FILE_BYTE_COUNT + 1, read: jest.fn() };

    await expect(openAppFile(source, nodeCryptography)).rejects.toMatchObject({
      reason: 'tooLarge',
    });
    expect(source.read).not.toHaveBeenCalled();
  });

  test('a file with 100,001 items is refused', async () => {
    const lists = [{ list, sections: [], items: new Array(100_001).fill(0) }];

    await expect(
      readFile(wrapContent({ bundles: [], lists, attachments: [] })),
    ).rejects.toMatchObject({ reason: 'tooManyItems' });
  });

  test('values that a type change has hidden are not written', async () => {
    const columns = [{ id: 'pin', name: 'Secret column', kind: 'text' } as const];
    const formerDataList = buildList({ columns });
    const item = buildItem(formerDataList, {
      fields: { pin: 'Secret value' },
      subitems: [{ id: 'step', text: 'Secret step', done: false }],
    });

    const sharedBytes = await createSharedFile({ lists: [formerDataList], items: [item] });

    expect(decodeUtf8(sharedBytes)).not.toContain('Secret');
  });
});

describe('validation', () => {
  test.each([
    ['a date that does not exist', [{ date: '2027-02-30' }]],
    ['an invalid creation time', [{ createdAt: '2027-13-01T00:00:00Z' }]],
    ['a creation time on February 30', [{ createdAt: '2027-02-30T00:00:00Z' }]],
    ['a duplicate id', [{ id: 'same' }, { id: 'same' }]],
    ['a huge number', [{ fields: { weight: 1e300 } }]],
    ['a fraction of a minor unit', [{ fields: { amount: { minorUnits: 0.5, exponent: 2 } } }]],
    ['a latitude of 91', [{ coordinate: { latitude: 91, longitude: 0 } }]],
    ['a field named toString', [{ fields: { toString: 'x' } }]],
  ])('an item with %s refuses the whole file', async (_name, allItemValues) => {
    await expect(readFile(buildFile({}, allItemValues))).rejects.toMatchObject({
      reason: 'damaged',
    });
  });

  test('an unknown icon becomes the icon of the type', async () => {
    const { lists } = await readFile(buildFile({ icon: 'constructor' }));

    expect(lists[0]?.list.icon).toBe(list.icon);
  });

  test('an item of a missing section loads without a section', async () => {
    const { lists } = await readFile(buildFile({}, [{ sectionId: 'missing' }]));

    expect(lists[0]?.items[0]?.sectionId).toBeUndefined();
  });

  test('levels 3, 1, 3 become 1, 1, 2', async () => {
    const { lists } = await readFile(buildFile({}, [{ level: 3 }, { level: 1 }, { level: 3 }]));

    expect(lists[0]?.items.map(({ level }) => level)).toEqual([1, 1, 2]);
  });

  test('a category that only an item has is added before None', async () => {
    const { lists } = await readFile(buildFile({}, [{ category: 'Food' }]));

    expect(lists[0]?.list.categories).toEqual(['Food', 'None']);
  });

  test.each(['../../SQLite/puffling.db', 'page.html'])(
    'the attachment name %s is replaced',
    async (fileName) => {
      const media = buildMedia({ id: 'menu', kind: 'pdf', fileName });

      const { summary } = await readFile(buildFile({}, [], [{ media, base64: 'AAAA' }]));

      expect(summary.media[0]?.fileName).toBe('menu.pdf');
    },
  );
});

describe('encryption', () => {
  const bytes = readFixture('version2-encrypted.puffling');
  const key = parseEncryptionKey(FIXTURE_KEY_TEXT);

  test('the fixture opens with its key to the contents of the plain fixture', async () => {
    expect(await readFile(bytes, key)).toEqual(await readFile(readFixture('version2.puffling')));
  });

  test('no key is refused as keyRequired', async () => {
    await expect(readFile(bytes)).rejects.toMatchObject({ reason: 'keyRequired' });
  });

  test('another key is refused as wrongKey', async () => {
    await expect(readFile(bytes, new Uint8Array(16))).rejects.toMatchObject({ reason: 'wrongKey' });
  });

  test('changed ciphertext is refused as damaged, not as a wrong key', async () => {
    const damagedBytes = encodeUtf8(decodeUtf8(bytes).replace(/.{8}"}$/, 'AAAAAAAA"}'));

    await expect(readFile(damagedBytes, key)).rejects.toMatchObject({ reason: 'damaged' });
  });

  test('an encrypted file does not contain the name of its list', async () => {
    const encryptedBytes = await createSharedFile({ lists: [buildList({ name: 'Gifts' })] }, key);

    expect(decodeUtf8(encryptedBytes)).not.toContain('Gifts');
  });
});

describe('version 1', () => {
  const readVersion1 = () => readFile(readFixture('version1.puffling'));

  test('the fixture opens as a bundle of three lists in euros', async () => {
    const { summary } = await readVersion1();

    expect(summary).toMatchObject({
      currency: 'EUR',
      bundles: [{ name: 'Lisbon weekend' }],
      lists: [
        { list: { name: 'Before we go', bundleId: 'b1', threeState: true }, itemCount: 2 },
        { list: { name: 'Costs', bundleId: 'b1' }, itemCount: 1 },
        { list: { name: 'Bag', bundleId: 'b1', categories: ['Clothes', 'None'] }, itemCount: 1 },
      ],
    });
  });

  test('items keep their order, section, text, date, state, coordinate and steps', async () => {
    const { lists } = await readVersion1();

    expect(lists[0]).toMatchObject({
      sections: [{ id: 's1', title: 'This week', collapsed: true }],
      items: [
        {
          sectionId: 's1',
          title: 'Renew passport',
          content: 'Expires in May',
          date: '2024-03-08T17:30',
          dateKind: 'due',
          subitems: [
            { text: 'Take a photo', done: true },
            { text: 'Send the form', done: false },
          ],
        },
        {
          title: 'Book the hotel',
          state: 'completed',
          completedAt: '2024-03-02T08:30:00.000Z',
          coordinate: { latitude: 38.7223, longitude: -9.1393 },
        },
      ],
    });
  });

  test('an amount of 1250 minor units is 12.50 and a weight is in grams', async () => {
    const { lists } = await readVersion1();

    expect(lists.slice(1).map(({ items }) => items[0]?.fields)).toEqual([
      { amount: { minorUnits: 1250, exponent: 2 } },
      { weight: 310.5, quantity: 1 },
    ]);
  });

  test('an attachment without bytes is counted as missing', async () => {
    const { summary } = await readVersion1();

    expect(summary.missingAttachmentCount).toBe(1);
  });
});
