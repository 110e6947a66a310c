import { strToU8, zipSync } from 'fflate';

import { readDeviceAsset } from '@/services/assets/readDeviceAsset';

import { loadExtractedTiles } from '../extractedTiles';

const mockFileUris = new Set<string>();
const mockAsset = { hash: 'first' };

jest.mock('@/assets/mapTiles.zip', () => 1);
jest.mock('@/services/assets/readDeviceAsset', () => ({ readDeviceAsset: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => mockAsset } }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: function (parent: { uri: string }, name: string) {
    const uri = `${parent.uri}${name}/`;
    return { uri, exists: mockFileUris.size > 0, create() {}, delete: () => mockFileUris.clear() };
  },
  File: function (parent: { uri: string }, name: string) {
    const create = () => mockFileUris.add(parent.uri + name);
    return { exists: mockFileUris.has(parent.uri + name), create, write: create };
  },
}));

function installArchive(hash: string, entryName: string) {
  mockAsset.hash = hash;
  const archive = zipSync({ darkPalette: strToU8('palette'), [entryName]: strToU8('image') });
  jest.mocked(readDeviceAsset).mockReset().mockResolvedValue(archive);
}

beforeEach(() => {
  mockFileUris.clear();
  installArchive('first', '0-0-0.png');
});

test('the URI of a tile names an extracted file', async () => {
  const tiles = await loadExtractedTiles('light');

  expect(mockFileUris).toContain(tiles.getTileUri('0-0-0'));
});

test('a second load does not read the archive again', async () => {
  await loadExtractedTiles('light');
  await loadExtractedTiles('light');

  expect(readDeviceAsset).toHaveBeenCalledTimes(1);
});

test('the archive of a new app version replaces the older files', async () => {
  await loadExtractedTiles('light');
  installArchive('second', '1-0-0.png');

  const tiles = await loadExtractedTiles('light');

  expect(mockFileUris).toContain(tiles.getTileUri('1-0-0'));
  expect(mockFileUris).not.toContain(tiles.getTileUri('0-0-0'));
});
