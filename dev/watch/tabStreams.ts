import { LinkError } from '@/lib/watch/linkError';
import type { ByteStream } from '@/lib/watch/messageChannel';
import type { WatchConnector } from '@/services/watch/streamWatchLink';

const LISTENER_CHANNEL_NAME = 'puffling-watch';
const CONNECT_TIMEOUT_MS = 2000;
/** The size of the Bluetooth library's read buffer. */
const CHUNK_LENGTH = 1024;

/** A string is a chunk of the stream, and null closes it. */
function createTabStream(channel: BroadcastChannel): ByteStream {
  function close() {
    window.removeEventListener('pagehide', close);
    channel.postMessage(null);
    channel.close();
  }
  window.addEventListener('pagehide', close);
  return {
    async write(text) {
      for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
        channel.postMessage(text.slice(offset, offset + CHUNK_LENGTH));
      }
    },
    listen(onChunk, onClose) {
      channel.onmessage = ({ data }) => (data === null ? onClose() : onChunk(data));
    },
    close,
  };
}

/** The watch tab's side: resolves when the phone tab announces a connection's channel name. */
export function acceptTabStream(): Promise<ByteStream> {
  const listenerChannel = new BroadcastChannel(LISTENER_CHANNEL_NAME);
  return new Promise((resolve) => {
    listenerChannel.onmessage = ({ data: channelName }) => {
      listenerChannel.close();
      const channel = new BroadcastChannel(channelName);
      channel.postMessage('');
      resolve(createTabStream(channel));
    };
  });
}

function connectToWatchTab(): Promise<ByteStream> {
  const channel = new BroadcastChannel(crypto.randomUUID());
  const listenerChannel = new BroadcastChannel(LISTENER_CHANNEL_NAME);
  listenerChannel.postMessage(channel.name);
  listenerChannel.close();
  const stream = createTabStream(channel);
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      stream.close();
      reject(new LinkError('unreachable'));
    }, CONNECT_TIMEOUT_MS);
    channel.onmessage = () => {
      clearTimeout(timeout);
      resolve(stream);
    };
  });
}

/** `mode` is the `?watch=` parameter: `unreachable`, `bluetoothOff`, `denied` or `unsupported`. */
export function createTabConnector(mode: string | null): WatchConnector {
  function checkBluetooth() {
    if (mode === 'bluetoothOff') throw new LinkError('bluetoothOff');
    if (mode === 'denied') throw new LinkError('permissionDenied');
  }
  return {
    isSupported: mode !== 'unsupported',
    async findDevices() {
      checkBluetooth();
      return [{ id: 'preview-watch', name: 'Preview watch' }];
    },
    async connect() {
      checkBluetooth();
      if (mode === 'unreachable') throw new LinkError('unreachable');
      return connectToWatchTab();
    },
  };
}
