import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import { expoCrypto } from './crypto';
import { createExpoSharing, expoLifecycle, expoLinks } from './system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async () => Uint8Array.of(0, 15, 171).buffer,
}));

const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

test('an inactive app counts as being in the foreground', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  expoLifecycle.subscribe(listener);
  const changeState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  (['inactive', 'background', 'inactive', 'active'] as const).forEach(changeState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('opens one share sheet at a time', async () => {
  const sharing = createExpoSharing();
  const shareCard = () => sharing.shareFile('file:///card.png', 'image/png');

  await Promise.all([shareCard(), shareCard()]);
  await shareCard();

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('hands directions to the maps app as plain decimals', async () => {
  await expoLinks.openDirections({ lat: 51.5, lon: 0.0000002 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    isIos
      ? 'https://maps.apple.com/?daddr=51.500000,0.000000&dirflg=d'
      : 'geo:51.500000,0.000000?q=51.500000,0.000000',
  );
});

test('opens the location switch where the platform allows it', async () => {
  await expoLinks.openLocationSettings();

  expect(isIos ? Linking.openSettings : Linking.sendIntent).toHaveBeenCalledTimes(1);
});

test('writes a digest as two hexadecimal digits per byte', async () => {
  expect(await expoCrypto.computeSha256(new Uint8Array())).toBe('000fab');
});
