import { create } from 'zustand';
import { setReachable } from '../api/network';

export const useNetwork = create(() => ({ online: true }));

export function setOnline(online: boolean): void {
  void setReachable(online);
  useNetwork.setState({ online });
}
