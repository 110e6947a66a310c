import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { LinkError } from '@/lib/watch/linkError';
import {
  createMessageChannel,
  type ByteStream,
  type MessageChannel,
} from '@/lib/watch/messageChannel';
import { watchRequestSchema, type PhoneRequest, type WatchRequest } from '@/lib/watch/protocol';

import type { ChangesListener, WatchLink } from './watchLink';

/** Opens byte streams from the phone to a watch. */
export interface WatchConnector extends Pick<WatchLink, 'isSupported' | 'findDevices'> {
  connect(deviceId: string): Promise<ByteStream>;
}

/** Connects on the first request, and again after the connection has closed. */
export function createStreamWatchLink(connector: WatchConnector): WatchLink {
  const enqueue = createTaskQueue();
  let selectedDeviceId: string | undefined;
  let openChannel: MessageChannel<PhoneRequest> | undefined;
  let changesListener: ChangesListener | undefined;
  let disconnectListener: (() => void) | undefined;

  async function handleRequest({ changes }: WatchRequest) {
    return (await changesListener?.(changes)) ? undefined : ('storageFailed' as const);
  }

  async function connectChannel() {
    const deviceId = selectedDeviceId;
    if (deviceId === undefined) throw new LinkError('unreachable');
    const stream = await connector.connect(deviceId);
    if (deviceId !== selectedDeviceId) {
      stream.close();
      throw new LinkError('unreachable');
    }
    const channel = createMessageChannel<WatchRequest, PhoneRequest>(
      stream,
      watchRequestSchema,
      handleRequest,
    );
    void channel.whenClosed.then(() => {
      openChannel = undefined;
      disconnectListener?.();
    });
    return channel;
  }

  function sendRequest(request: PhoneRequest) {
    return enqueue(async () => {
      openChannel ??= await connectChannel();
      await openChannel.sendRequest(request);
    });
  }

  return {
    isSupported: connector.isSupported,
    findDevices: () => connector.findDevices(),
    selectDevice(deviceId) {
      selectedDeviceId = deviceId;
      openChannel?.close();
    },
    send: (payload) => sendRequest({ type: 'storeList', payload }),
    retainLists: (listIds) => sendRequest({ type: 'retainLists', listIds: [...listIds] }),
    onChanges(listener) {
      changesListener = listener;
      return () => (changesListener = undefined);
    },
    onDisconnect(listener) {
      disconnectListener = listener;
      return () => (disconnectListener = undefined);
    },
  };
}
