export { RenderErrorScreen as ErrorBoundary } from '../shell/RenderErrorScreen';
export { RootLayout as default } from '../shell/RootLayout';

/** Puts the tabs below any screen that a link opens, so that Back always has a target. */
export const unstable_settings = { anchor: '(tabs)' };
