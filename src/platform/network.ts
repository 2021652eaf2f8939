import NetInfo from '@react-native-community/netinfo';

/** `DeviceAdapter.subscribeToNetwork` for both platforms. */
export function subscribeToNetwork(listener: () => void): () => void {
  // NetInfo's default reachability probe contacts a public host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(() => listener());
}
