import { expect, test, vi } from 'vitest';

const playedFiles = [];

vi.doMock('@dr.pogodin/react-native-fs', () => ({}));
vi.doMock('@react-native-community/netinfo', () => ({}));
vi.doMock('@sayem314/react-native-keep-awake', () => ({ activateKeepAwake: vi.fn() }));
vi.doMock('react-native-bootsplash', () => ({}));
vi.doMock('react-native', () => ({ Image: { resolveAssetSource: uri => ({ uri }) } }));
vi.doMock('react-native-sound', () => ({
  default: function Sound(fileName) {
    this.play = () => playedFiles.push(fileName);
  },
}));
vi.doMock('../../src/platform/android/specs/NativeKioskDevice', () => ({
  default: { getRandomBytes: byteCount => Array(byteCount).fill(255) },
}));

const { deviceAdapter } = await import('../../src/platform/android/device');
const { createSoundAdapter } = await import('../../src/platform/android/sound');

test('every random bit of a UUID comes from the native generator', () => {
  expect(deviceAdapter.createUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

test.each(['check_in', 'check_out', 'notice', 'failure'])('sound %s plays its own file', name => {
  createSoundAdapter().playSound(name);
  expect(playedFiles.at(-1)).toBe(`/assets/sounds/${name}.wav`);
});
