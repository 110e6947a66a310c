import { getKeyGroups, parseEncryptionKey } from '../encryptionKey';

const key = Uint8Array.from({ length: 16 }, (_, index) => index * 17);

test('a key is shown as eight groups of four', () => {
  expect(getKeyGroups(key).join(' ')).toBe('0011 2233 4455 6677 8899 AABB CCDD EEFF');
});

test('a key typed in lower case, with O for 0 and l for 1, is read', () => {
  expect(parseEncryptionKey(' oOlI 2233-4455\n6677 8899 aabb ccdd eeff ')).toEqual(key);
});

test('a key with a missing character is not read', () => {
  expect(parseEncryptionKey('0011 2233 4455 6677 8899 AABB CCDD EEF')).toBeUndefined();
});
