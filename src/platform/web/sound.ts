import type { SoundAdapter, SoundName } from '..';
import checkInUri from '../../../assets/sounds/check_in.wav?inline';
import checkOutUri from '../../../assets/sounds/check_out.wav?inline';
import failureUri from '../../../assets/sounds/failure.wav?inline';
import noticeUri from '../../../assets/sounds/notice.wav?inline';

/** Inlined, so that they play while the server is down. */
const SOUNDS: Record<SoundName, HTMLAudioElement> = {
  check_in: new Audio(checkInUri),
  check_out: new Audio(checkOutUri),
  failure: new Audio(failureUri),
  notice: new Audio(noticeUri),
};

export const webSound: SoundAdapter = {
  playSound(name) {
    SOUNDS[name].currentTime = 0;
    SOUNDS[name].play().catch(() => undefined);
  },
};
