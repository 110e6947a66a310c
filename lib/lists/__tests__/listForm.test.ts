import type { List } from '@/lib/model/list';
import { buildFormatContext, buildList } from '@/test/builders';

import { changeFormType, createFormValues, getEditedSettings } from '../listForm';

const context = buildFormatContext();
const buildValues = (list: Partial<List> = {}) => createFormValues(buildList(list), context);

describe('changing the type', () => {
  test('a default icon becomes the default of the new type', () => {
    expect(changeFormType(buildValues(), 'account').icon).toBe('wallet-outline');
  });

  test('a chosen icon stays', () => {
    expect(changeFormType(buildValues({ icon: 'tent' }), 'account').icon).toBe('tent');
  });

  test('a marker that the new type lacks falls back to its default', () => {
    expect(changeFormType(buildValues({ marker: 'plain' }), 'outline').marker).toBe('number');
  });

  test('condensed mode is turned off for a type without it', () => {
    const values = buildValues({ type: 'shopping', condensed: true });

    expect(changeFormType(values, 'standard').condensed).toBe(false);
  });

  test('a list without columns gets the column "Value" as a Data list', () => {
    expect(changeFormType(buildValues(), 'data').columns).toMatchObject([{ name: 'Value' }]);
  });
});

describe('the edited settings', () => {
  test('editing only the name gives only the trimmed name', () => {
    const values = buildValues();

    expect(getEditedSettings(values, { ...values, name: ' Trip ' }, context)).toEqual({
      name: 'Trip',
    });
  });

  test('an unnamed column is not saved after a change to a type without columns', () => {
    const values = buildValues({ type: 'data' });
    const columns = [...values.columns, { id: 'new', name: '', kind: 'text' } as const];
    const editedValues = changeFormType({ ...values, columns }, 'standard');

    expect(getEditedSettings(values, editedValues, context).columns).toBeUndefined();
  });

  test('an opening balance of "-12.50" is stored as minor units', () => {
    const values = buildValues({ type: 'account' });
    const editedValues = { ...values, fieldTexts: { openingBalance: '-12.50' } };

    expect(getEditedSettings(values, editedValues, context).fields).toEqual({
      openingBalance: { minorUnits: -1250, exponent: 2 },
    });
  });

  test('a change of currency does not rewrite the opening balance', () => {
    const fields = { openingBalance: { minorUnits: 1250, exponent: 2 } };
    const values = buildValues({ type: 'account', fields });

    expect(getEditedSettings(values, { ...values, currency: 'JPY' }, context)).toEqual({
      currency: 'JPY',
    });
  });
});
