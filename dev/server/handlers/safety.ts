import type { Handlers } from '../handlerTypes';

export const safetyHandlers = {
  // There is no moderator here. Tests read a report from `listRequests('createReport')`.
  createReport({ state, user, body }) {
    state.social.reports.push({ reporterId: user.me.id, targetId: body.targetId });
  },

  getExport: ({ user }) => ({
    user: user.me,
    records: {
      comments: [],
      likes: [],
      following: [],
      followers: [],
      blocks: [],
      reports: [],
      moderationActions: [],
      subscriptions: [],
      receipts: [],
      sessions: [],
      images: [],
    },
    nextCursor: null,
  }),
} satisfies Partial<Handlers>;
