/** What the entry hands to the app. */
import { createContext, use, type Context } from 'react';
import type { Device } from '../device';
import type { Services } from '../services';

export const ServicesContext = createContext<Services>({});
export const DeviceContext = createContext<Device | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This hook was called outside its provider.');
  return value;
}

export const useServices = (): Services => use(ServicesContext);
export const useDevice = (): Device => useProvided(DeviceContext);
