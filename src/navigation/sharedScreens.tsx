import { Stack } from './stack';

/**
 * Registered in every stack, so they open inside the current tab and Back returns to the caller.
 */
export const sharedScreens = <Stack.Group></Stack.Group>;
