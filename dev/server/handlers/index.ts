import type { Handlers } from '../handlerTypes';
import { authHandlers } from './auth';
import { carHandlers } from './cars';
import { driveHandlers } from './drives';
import { meHandlers } from './me';
import { mediaHandlers } from './media';
import { roadHandlers } from './roads';
import { safetyHandlers } from './safety';
import { subscriptionHandlers } from './subscription';
import { syncHandlers } from './sync';

export const handlers: Handlers = {
  ...authHandlers,
  ...carHandlers,
  ...driveHandlers,
  ...meHandlers,
  ...mediaHandlers,
  ...roadHandlers,
  ...safetyHandlers,
  ...subscriptionHandlers,
  ...syncHandlers,
};
