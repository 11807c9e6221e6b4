export const navigation = {
  record: 'Record',
  feed: 'Feed',
  roads: 'Roads',
  garage: 'Garage',
  profile: 'Profile',
} as const;
