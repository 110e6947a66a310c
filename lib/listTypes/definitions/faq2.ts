import { relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { createCountSummarizer } from '../summarizeCount';

export const faq2: ListTypeDefinition = {
  id: 'faq2',
  pickerGroup: 'reference',
  defaultOptions: { icon: 'comment-question-outline', tint: 'purple', marker: 'plain' },
  markers: ['plain', 'number', 'checkbox'],
  fields: [
    relabelField('title', 'question', 'question'),
    relabelField('content', 'answer', 'answer'),
  ],
  summarize: createCountSummarizer('question'),
  describeRow: (item) => ({ hasStrongTitle: true, expandedText: item.content }),
};
