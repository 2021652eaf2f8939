import Sound from 'react-native-sound';
import checkInAsset from '../../../assets/sounds/check_in.wav';
import checkOutAsset from '../../../assets/sounds/check_out.wav';
import failureAsset from '../../../assets/sounds/failure.wav';
import noticeAsset from '../../../assets/sounds/notice.wav';
import type { SoundAdapter, SoundName } from '../device';
import { getAssetUri } from './asset-uri';

export function createSoundAdapter(): SoundAdapter {
  const players: Record<SoundName, Sound> = {
    check_in: new Sound(getAssetUri(checkInAsset)),
    check_out: new Sound(getAssetUri(checkOutAsset)),
    notice: new Sound(getAssetUri(noticeAsset)),
    failure: new Sound(getAssetUri(failureAsset)),
  };
  // `play` does nothing for a file that did not load.
  return { playSound: (name) => void players[name].play() };
}
