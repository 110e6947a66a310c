import { act, configure, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/contexts/ServicesContext';

import type { TestData } from './builders';
import { createTestStore } from './createTestStore';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

configure({ asyncUtilTimeout: 5000 });

afterEach(() => jest.useRealTimers());

interface RenderAppOptions {
  /** Stored before the app starts. */
  data?: TestData;
  url?: string;
  /** Pass the services of an earlier render to restart the app on the same storage. */
  services?: FakeServices;
}

/** Starts the real routes on fake services. Timers are fake: `findBy…` and `user` advance them. */
export async function renderApp({
  data,
  url = '/',
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  jest.useRealTimers();
  if (data) await createTestStore(data, services);

  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return { services, view, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
