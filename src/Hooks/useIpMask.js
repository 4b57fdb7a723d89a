import { createContext, useContext } from 'react';
import { maskIpAddresses } from '../Utils/ipAddress';

export const HideIpsContext = createContext(false);

const keepValue = value => value;
const maskValue = value =>
  typeof value === 'string' ? maskIpAddresses(value) : value;

/** Returns a function that masks the IP addresses of a string while hideIps is on. */
export function useIpMask() {
  return useContext(HideIpsContext) ? maskValue : keepValue;
}
