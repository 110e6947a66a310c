import { TEST_LOCALE } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';

test('the currency of the first launch stays after the device locale changes', async () => {
  const services = createFakeServices();
  services.locale.getLocale = () => ({ ...TEST_LOCALE, currency: 'EUR' });
  await createTestStore({}, services);
  services.locale.getLocale = () => ({ ...TEST_LOCALE, currency: 'JPY' });

  const store = await createTestStore({}, services);

  expect(store.getState().settings.currency).toBe('EUR');
});
