import type { Me } from '../../api/types';
import { type CarRepository, createCarRepository } from '../../db/carRepository';
import { createRoadRepository, type RoadRepository } from '../../db/roadRepository';
import type { DeviceServices } from '../../platform/deviceServices';
import { createDriveService, type DriveService } from '../drives/driveService';
import { createTrackService, type TrackService } from '../drives/trackService';
import { createOutbox, type Outbox } from '../outbox/outbox';
import { type AvatarService, createAvatarService } from '../photos/avatarService';
import { type CarPhotoService, createCarPhotoService } from '../photos/carPhotoService';
import { RecordingService } from '../recording/RecordingService';
import { createRoadMatcher, type RoadMatcher } from '../roads/roadMatcher';
import {
  createSubscriptionService,
  type SubscriptionService,
} from '../subscription/subscriptionService';
import { createSocialServices, type SocialServices } from '../social/createSocialServices';
import { createSyncService, type SyncService } from '../sync/syncService';
import { type AccountScope, createAccountScope } from './accountScope';
import { createProfileService, type ProfileService } from './profileService';

/** Everything that belongs to the signed-in account. It is disposed on sign-out. */
export interface AccountServices extends AccountScope {
  profile: ProfileService;
  cars: CarRepository;
  drives: DriveService;
  tracks: TrackService;
  roads: RoadRepository;
  roadMatcher: RoadMatcher;
  sync: SyncService;
  outbox: Outbox;
  carPhotos: CarPhotoService;
  avatar: AvatarService;
  subscription: SubscriptionService;
  recording: RecordingService;
  social: SocialServices;
}

export function createAccountServices(device: DeviceServices, me: Me): AccountServices {
  const scope = createAccountScope(device, me.id);
  const profile = createProfileService(scope, me);
  const cars = createCarRepository(scope.database, me.id, device);
  const drives = createDriveService(scope);
  const tracks = createTrackService(scope);
  const roads = createRoadRepository(scope.database, me.id);
  const sync = createSyncService(scope, profile);
  const outbox = createOutbox(scope);

  return {
    ...scope,
    profile,
    cars,
    drives,
    tracks,
    roads,
    sync,
    outbox,
    roadMatcher: createRoadMatcher({ ...scope, profile, drives, tracks, roads, sync }),
    recording: new RecordingService(scope, drives),
    social: createSocialServices(scope, outbox),
    carPhotos: createCarPhotoService(scope, cars, outbox),
    subscription: createSubscriptionService(scope, profile, outbox),
    avatar: createAvatarService(scope, profile, outbox),
  };
}
