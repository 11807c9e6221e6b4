import type { Handlers } from '../handlerTypes';
import { activityHandlers } from './activity';
import { authHandlers } from './auth';
import { blockHandlers } from './blocks';
import { carHandlers } from './cars';
import { driveHandlers } from './drives';
import { followHandlers } from './follows';
import { leaderboardHandlers } from './leaderboards';
import { meHandlers } from './me';
import { mediaHandlers } from './media';
import { postHandlers } from './posts';
import { roadHandlers } from './roads';
import { safetyHandlers } from './safety';
import { subscriptionHandlers } from './subscription';
import { syncHandlers } from './sync';
import { userHandlers } from './users';

export const handlers: Handlers = {
  ...activityHandlers,
  ...authHandlers,
  ...blockHandlers,
  ...carHandlers,
  ...driveHandlers,
  ...followHandlers,
  ...leaderboardHandlers,
  ...meHandlers,
  ...mediaHandlers,
  ...postHandlers,
  ...roadHandlers,
  ...safetyHandlers,
  ...subscriptionHandlers,
  ...syncHandlers,
  ...userHandlers,
};
