import { QueryClient } from '@tanstack/react-query';

import { InMemoryStorage } from '../../../dev/fakes/InMemoryStorage';
import type { PostCard } from '../../api/socialTypes';
import { createEngagementStore } from '../../services/social/engagementStore';
import { createPostCard } from '../../../dev/testing/socialFactories';
import type { PagedData } from './pagedData';
import { persistFeed } from './persistedQueries';
import { socialKeys } from './socialKeys';

function createFeed(...driveIds: string[]): PagedData<PostCard> {
  return {
    pages: driveIds.map((id) => ({ items: [createPostCard({ id })], nextCursor: id })),
    pageParams: driveIds.map((_id, index) => driveIds[index - 1] ?? null),
  };
}

function launchCache(items: Map<string, string>) {
  const queryClient = new QueryClient();
  persistFeed(queryClient, new InMemoryStorage(items), createEngagementStore());
  return {
    setFeed: (feed: PagedData<PostCard>) => queryClient.setQueryData(socialKeys.feed, feed),
    async readFeed() {
      await new Promise(setImmediate);
      return queryClient.getQueryData(socialKeys.feed);
    },
  };
}

test('stores only the first two pages', async () => {
  const items = new Map<string, string>();

  launchCache(items).setFeed(createFeed('first', 'second', 'third'));

  expect(await launchCache(items).readFeed()).toEqual(createFeed('first', 'second'));
});

test('a slow restore does not replace a response', async () => {
  const items = new Map([['cache/feed/v1', JSON.stringify(createFeed('stored'))]]);
  const cache = launchCache(items);

  cache.setFeed(createFeed('loaded'));

  expect(await cache.readFeed()).toEqual(createFeed('loaded'));
});

test('treats a truncated entry as no cache', async () => {
  const cache = launchCache(new Map([['cache/feed/v1', '{"pages":[{"it']]));

  expect(await cache.readFeed()).toBeUndefined();
});
