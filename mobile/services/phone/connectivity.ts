import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchConnectivity(listener: (online: boolean) => void) {
  const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
