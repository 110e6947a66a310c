/** Returns the array at `key`, after adding an empty one if there is none. */
export function getBucket<Key, Element>(buckets: Map<Key, Element[]>, key: Key): Element[] {
  let bucket = buckets.get(key);
  if (!bucket) {
    bucket = [];
    buckets.set(key, bucket);
  }
  return bucket;
}
