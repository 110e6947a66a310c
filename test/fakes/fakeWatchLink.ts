import { LinkError, type LinkFailure } from '@/lib/watch/linkError';
import type { WatchPayload } from '@/lib/watch/protocol';
import {
  acknowledgeChanges,
  retainLists,
  storeList,
  toggleReplicaItem,
  type Replica,
} from '@/lib/watch/replica';
import type { ChangesListener, WatchDevice, WatchLink } from '@/services/watch/watchLink';

export const TEST_WATCH: WatchDevice = { id: 'watch-1', name: 'Pixel Watch' };

/** A watch in memory. Its ticks come back at the phone's next sync. */
export class FakeWatchLink implements WatchLink {
  isSupported = true;
  devices = [TEST_WATCH];
  /** Set these to make requests or `findDevices` reject. */
  failure?: LinkFailure;
  findFailure?: LinkFailure;
  replica: Replica = { lists: [], changes: [] };
  /** Every payload that the watch has stored, oldest first. */
  receivedPayloads: WatchPayload[] = [];

  private changesListener?: ChangesListener;

  async findDevices() {
    if (this.findFailure) throw new LinkError(this.findFailure);
    return this.devices;
  }

  selectDevice() {}

  async send(payload: WatchPayload) {
    if (this.failure) throw new LinkError(this.failure);
    this.replica = storeList(this.replica, payload);
    this.receivedPayloads.push(payload);
  }

  async retainLists(listIds: readonly string[]) {
    if (this.failure) throw new LinkError(this.failure);
    this.replica = retainLists(this.replica, listIds);
    const { changes } = this.replica;
    if (changes.length > 0 && (await this.changesListener?.(changes))) {
      this.replica = acknowledgeChanges(this.replica, changes);
    }
  }

  onChanges(listener: ChangesListener) {
    this.changesListener = listener;
    return () => (this.changesListener = undefined);
  }

  onDisconnect() {
    return () => undefined;
  }

  /** Taps the item with this title on the watch. */
  toggleItem(title: string) {
    for (const { listId, items } of this.replica.lists) {
      const item = items.find((candidate) => candidate.title === title);
      if (item) this.replica = toggleReplicaItem(this.replica, listId, item.id);
    }
  }
}
