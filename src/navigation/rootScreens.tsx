import { Stack } from './stack';

/** Registered in the root stack only, so they cover the tab bar. */
export const rootScreens = <Stack.Group></Stack.Group>;
