export { RenderErrorScreen as ErrorBoundary } from '@/screens/root/RenderErrorScreen';
export { RootLayout as default } from '@/screens/root/RootLayout';

/** A screen opened from a link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
