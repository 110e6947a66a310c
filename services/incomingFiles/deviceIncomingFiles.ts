import { File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';

import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { isFileUrl, isShareSheetUrl } from '@/lib/files/incomingUrls';

import type { IncomingFile, IncomingFileListener, IncomingFiles } from './incomingFiles';

/** iOS copies an opened document here and leaves its removal to the app. */
const IOS_INBOX_PATTERN = /^file:.*(\/Documents\/|-)Inbox\/[^/]+$/;

async function deliverOpenedFile(uri: string, listener: IncomingFileListener) {
  const file = new File(uri);
  await listener.onFiles([{ name: file.name, uri }]);
  if (IOS_INBOX_PATTERN.test(uri) && file.exists) file.delete();
}

/** On Android, a file of any text/* type also has the share type `text`, and its URI as the value. */
function isTextPayload({ shareType, value }: SharePayload): boolean {
  return (shareType === 'text' || shareType === 'url') && !isFileUrl(value);
}

async function readSharedPayloads(): Promise<IncomingFile[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) throw new Error('The share has no payload');
  // Resolving a web address would fetch it, so text is passed on unresolved.
  if (payloads.every(isTextPayload)) {
    return payloads.map(({ value }) => ({ text: value }));
  }
  return (await getResolvedSharedPayloadsAsync()).flatMap(({ contentUri, originalName }) =>
    contentUri && isFileUrl(contentUri) ? { name: originalName ?? '', uri: contentUri } : [],
  );
}

async function deliverSharedPayloads(listener: IncomingFileListener) {
  await listener.onFiles(await readSharedPayloads());
  clearSharedPayloads();
}

export const deviceIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    const enqueue = createTaskQueue();
    const handleUrl = (url: string | null) =>
      enqueue(async () => {
        if (url && isFileUrl(url)) await deliverOpenedFile(url, listener);
        if (url && isShareSheetUrl(url)) await deliverSharedPayloads(listener);
      }).catch(listener.onError);

    getInitialURL().then(handleUrl, listener.onError);
    const subscription = addEventListener('url', ({ url }) => void handleUrl(url));
    return () => subscription.remove();
  },
};
