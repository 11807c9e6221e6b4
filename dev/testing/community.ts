import { addComment } from '../server/social/engagement';
import { addFollow } from '../server/social/users';
import type { StoredUser } from '../server/state';
import { getPost } from '../../src/api/posts';
import type { PostCard } from '../../src/api/socialTypes';
import type { Me } from '../../src/api/types';
import { addDrive } from './factories';
import { startPhone, startSecondPhone, type TestPhone } from './testPhone';

type DriveOverrides = Parameters<typeof addDrive>[1];

export interface Community extends TestPhone {
  /** `mara_k`, who follows and is followed by the phone's user, `alex_r`. */
  friend: TestPhone;
  /** The friend's one drive, "Over the ridge". */
  post: PostCard;
}

/** Saves a drive on the phone, uploads it and resolves to its id. */
export async function publishDrive({ account }: TestPhone, overrides?: DriveOverrides) {
  const driveId = await addDrive(account, overrides);
  await account.sync.synchronize();
  return driveId;
}

/** Adds a mutual follower of the phone's user, signed in on a phone of their own. */
function addFriend({ server, user }: TestPhone, me: Partial<Me>): Promise<TestPhone> {
  const friend = server.addUser(me);
  addFollow(server.state, user, friend);
  addFollow(server.state, friend, user);
  return startSecondPhone({ server, user: friend });
}

export async function startCommunity(driveOverrides?: DriveOverrides): Promise<Community> {
  const phone = await startPhone({ nickname: 'alex_r' });
  const friend = await addFriend(phone, { nickname: 'mara_k' });
  const driveId = await publishDrive(friend, { title: 'Over the ridge', ...driveOverrides });
  return { ...phone, friend, post: await getPost(phone.account.api, driveId) };
}

/** Stores a comment on the community's post and returns its id. */
export function storeComment({ server, post }: Community, author: StoredUser, body: string) {
  return addComment(server.state, author, { driveId: post.id, body }).comment.id;
}
