import { COMPLETED, createSubitems, toMoney, type GetDate, type SampleList } from './sampleValues';

const GERMAN_WORD = 'Donaudampfschifffahrtsgesellschaftskapitänsmütze';
const ARABIC_SENTENCE = 'شراء الخبز والحليب والفواكه الطازجة من السوق قبل نهاية الأسبوع';
const EMOJI_TITLE = '🎂 Geburtstagsüberraschung 👨‍👩‍👧‍👦🎈🎁';

/** Lists whose names, items and pills hold unbreakable words, emoji, Arabic and large amounts. */
export function createLongTextLists(getDate: GetDate): SampleList[] {
  return [
    {
      type: 'miniList',
      name: 'Grundstücksverkehrsgenehmigungszuständigkeitsübertragungsverordnung',
      categories: [GERMAN_WORD, 'مشتريات المنزل', 'None'],
      items: [
        {
          title: GERMAN_WORD,
          content: `${GERMAN_WORD} ${GERMAN_WORD}`,
          category: GERMAN_WORD,
          date: getDate(0, '18:00'),
          dateKind: 'appointment',
          subitems: createSubitems(1, [GERMAN_WORD, ARABIC_SENTENCE, EMOJI_TITLE]),
        },
        { title: ARABIC_SENTENCE, content: 'لا تنس القهوة', category: 'مشتريات المنزل' },
        { title: EMOJI_TITLE, sectionTitle: GERMAN_WORD },
        { title: 'حليب', ...COMPLETED },
      ],
    },
    {
      type: 'todo',
      name: 'قائمة مهام عطلة نهاية الأسبوع مع العائلة',
      items: [
        { title: ARABIC_SENTENCE, date: getDate(-3), dateKind: 'due' },
        { title: GERMAN_WORD, date: getDate(1, '09:30'), dateKind: 'due' },
      ],
    },
    {
      type: 'shopping',
      name: EMOJI_TITLE,
      items: [
        {
          title: GERMAN_WORD,
          fields: { quantity: 12, price: toMoney(123456.78), storeName: GERMAN_WORD },
        },
        { title: '🥑🥑🥑', fields: { price: toMoney(4.5), storeName: 'سوق الخضار' } },
      ],
    },
  ];
}
