import type { ProfileDetails } from '../../../src/api/socialTypes';
import type { Handlers } from '../handlerTypes';
import { getItemId, takePage } from '../social/pagination';
import { listPosts, sumTotals, toPostCar } from '../social/posts';
import {
  findUsers,
  listFollowees,
  listFollowers,
  listFollowRequests,
  requireUser,
  toRelatedUser,
} from '../social/users';
import type { ServerState, StoredUser } from '../state';

function buildProfileDetails(state: ServerState, viewer: StoredUser, owner: StoredUser): ProfileDetails {
  const posts = listPosts(state, viewer, [owner]);
  const cars = [...owner.cars.values()].filter(({ archivedAt }) => archivedAt === null);
  return {
    followerCount: listFollowers(state, owner).length,
    followingCount: listFollowees(state, owner).length,
    totals: sumTotals(posts),
    cars: cars.map((car) => ({
      ...toPostCar(car),
      year: car.year,
      powerKw: car.powerKw,
      drivetrain: car.drivetrain,
      totals: sumTotals(posts.filter(({ drive }) => drive.carId === car.id)),
    })),
  };
}

export const userHandlers = {
  searchUsers({ state, user, query }) {
    const prefix = query.query.toLowerCase();
    const matches = findUsers(state, user, [...state.users.keys()])
      .filter((other) => other !== user && other.me.nickname?.toLowerCase().startsWith(prefix))
      .map((other) => toRelatedUser(state, user, other))
      .sort((first, second) => first.nickname.localeCompare(second.nickname));
    return takePage(state, matches, query, getItemId);
  },

  getProfile({ state, user, path }) {
    const owner = requireUser(state, user, path.userId);
    const relatedUser = toRelatedUser(state, user, owner);
    const isOpen = owner === user || owner.me.isPublic || relatedUser.followStatus === 'accepted';
    return { ...relatedUser, details: isOpen ? buildProfileDetails(state, user, owner) : null };
  },

  getPublicExposure({ state, user }) {
    const audiences = [...user.drives.values()].map(({ audience }) => audience);
    return {
      everyoneDriveCount: audiences.filter((audience) => audience === 'everyone').length,
      followersDriveCount: audiences.filter((audience) => audience === 'followers').length,
      pendingRequestCount: listFollowRequests(state, user).length,
    };
  },
} satisfies Partial<Handlers>;
