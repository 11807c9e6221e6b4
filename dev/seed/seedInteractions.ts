import { acceptFollower, followUser } from '../../src/api/follows';
import { getFeed, getUserPosts, putComment, setLike } from '../../src/api/posts';
import type { AccountServices } from '../../src/services/account/createAccountServices';
import { COMMENTS_BY_OWNER, MUTUAL_FOLLOWERS, ONE_WAY_FOLLOWS } from './interactions';
import type { MemberSession } from './memberSession';

/** How many of the newest cards in their feed each member considers liking. */
const LIKEABLE_POST_COUNT = 12;

type GetAccount = (nickname: string) => AccountServices;

async function seedFollows(getAccount: GetAccount): Promise<void> {
  for (const follower of MUTUAL_FOLLOWERS.map(getAccount)) {
    for (const followee of MUTUAL_FOLLOWERS.map(getAccount)) {
      if (follower === followee) continue;
      const status = await followUser(follower.api, followee.accountId);
      if (status === 'pending') await acceptFollower(followee.api, follower.accountId);
    }
  }
  for (const [follower, followee] of ONE_WAY_FOLLOWS) {
    await followUser(getAccount(follower).api, getAccount(followee).accountId);
  }
}

/** Newer drives get more likes, and each member skips different ones. */
async function seedLikes({ api, accountId }: AccountServices, memberIndex: number): Promise<void> {
  const posts = (await getFeed(api, {})).items.slice(0, LIKEABLE_POST_COUNT);
  for (const [postIndex, post] of posts.entries()) {
    const isLiked = (memberIndex * 5 + postIndex * 3) % (LIKEABLE_POST_COUNT + 1) >= postIndex;
    if (isLiked && post.author.id !== accountId) await setLike(api, post.id, true);
  }
}

async function seedComments(getAccount: GetAccount): Promise<void> {
  for (const [nickname, comments] of Object.entries(COMMENTS_BY_OWNER)) {
    const owner = getAccount(nickname);
    const [newestPost] = (await getUserPosts(owner.api, owner.accountId, {})).items;
    for (const [author, body] of comments.slice(newestPost.commentCount)) {
      const { api, device } = getAccount(author);
      await putComment(
        api,
        { driveId: newestPost.id, commentId: device.crypto.createUuid() },
        body,
      );
    }
  }
}

export async function seedInteractions(sessions: MemberSession[]): Promise<void> {
  function getAccount(nickname: string): AccountServices {
    const session = sessions.find(({ member }) => member.nickname === nickname);
    if (!session) throw new Error(`No seeded member has nickname=${nickname}`);
    return session.account;
  }

  await seedFollows(getAccount);
  await Promise.all(MUTUAL_FOLLOWERS.map(getAccount).map(seedLikes));
  await seedComments(getAccount);
}
