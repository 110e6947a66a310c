import { getDraftKey } from '@/lib/drafts/draftKey';

import type { AppStore } from '../appStore';
import { writeRecoveryValue } from '../writeRecoveryValue';

const SUBMITTED_TEXT_KEY_PREFIX = 'submittedText:';

interface SubmittedText {
  listId: string;
  text: string;
}

/**
 * Runs `addItems`. If that must wait for a long list to load, the text is stored meanwhile, so that
 * it does not exist only in the queue.
 */
export async function submitRecoverably<Result>(
  store: AppStore,
  submittedText: SubmittedText,
  addItems: () => Promise<Result>,
): Promise<Result> {
  if (store.getState().itemIndexesByListId.get(submittedText.listId)?.isComplete) return addItems();

  const { createId, getNow } = store.services;
  const key = `${SUBMITTED_TEXT_KEY_PREFIX}${getNow().toISOString()}:${createId()}`;
  void writeRecoveryValue(store, key, submittedText);
  try {
    return await addItems();
  } finally {
    void writeRecoveryValue(store, key, undefined);
  }
}

/** Returns the text that an earlier process left waiting to its add field. It never rejects. */
export async function recoverSubmittedText({ services: { repository } }: AppStore): Promise<void> {
  try {
    const values = await repository.readValues(SUBMITTED_TEXT_KEY_PREFIX);
    // Each text goes before the draft, so the newest comes first.
    for (const key of [...values.keys()].sort().reverse()) {
      const { listId, text } = values.get(key) as SubmittedText;
      const draftKey = getDraftKey(`addField:${listId}`);
      const draft = (await repository.readValue(draftKey)) as { text: string } | undefined;
      // The draft is written with a delay, so it can still hold the start of the submitted text.
      const hasNewerText = draft && !text.startsWith(draft.text);
      await repository.writeValue(draftKey, {
        text: hasNewerText ? `${text}\n${draft.text}` : text,
      });
      await repository.writeValue(key, undefined);
    }
  } catch (error) {
    console.warn('Recovering the submitted text failed', error);
  }
}
