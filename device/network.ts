import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export const network = {
  /** Reports whether the phone has a connection, now and on each change, until stopped. */
  watch(onChange: (online: boolean) => void): () => void {
    const report = (state: NetworkState) => onChange(state.isConnected !== false);
    const check = () => void getNetworkStateAsync().then(report);
    // A change while the app was in the background may not have been delivered.
    const subscriptions = [
      addNetworkStateListener(report),
      AppState.addEventListener('change', check),
    ];
    check();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
