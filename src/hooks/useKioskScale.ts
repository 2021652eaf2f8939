import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The short side, in dp, of the 10 inch tablet for which the type sizes are chosen. */
const REFERENCE_SHORT_SIDE = 800;

/** The factor for text and icons that are read from a metre away. */
export function useKioskScale(): number {
  const { width, height } = useSafeAreaFrame();
  return Math.min(1.15, Math.max(0.6, Math.min(width, height) / REFERENCE_SHORT_SIDE));
}
