import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getText } from '../storedValues';
import { createCountSummarizer } from '../summarizeCount';

export const faq: ListTypeDefinition = {
  id: 'faq',
  pickerGroup: 'reference',
  defaultOptions: { icon: 'frequently-asked-questions', tint: 'blue', marker: 'plain' },
  markers: ['plain', 'number', 'checkbox'],
  fields: [
    // The question is the primary text, as in FAQ2, so a change between the two types keeps it.
    defineField('topic', 'text', { key: 'title', storageKey: 'topic' }),
    relabelField('title', 'question', 'question'),
    relabelField('content', 'answer', 'answer'),
  ],
  summarize: createCountSummarizer('question'),
  describeRow(item) {
    const topic = getText(item, 'topic');
    return {
      title: item.title || topic,
      overline: item.title ? topic : undefined,
      hasStrongTitle: true,
      expandedText: item.content,
    };
  },
};
