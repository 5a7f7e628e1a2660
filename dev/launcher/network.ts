import { networkInterfaces } from 'node:os';
import { LOOPBACK_ADDRESS } from '../server/listen';
import { LaunchError } from './launchError';
import { choosePorts, type Ports } from './ports';

export interface Network {
  /** Whether Expo and the seller API accept connections from the local network. */
  isOpenToLan: boolean;
  listenAddress: string;
  /** The host in file addresses, and the one from which a phone loads the app. */
  publicHostname: string;
  ports: Ports;
}

/** DEV_LAN_ADDRESS, else this machine's first IPv4 address that is not loopback. */
function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address =
    process.env.DEV_LAN_ADDRESS ||
    interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new LaunchError("--phone found no IPv4 address. Connect this machine to the phone's network.");
  return address;
}

export async function resolveNetwork(isOpenToLan: boolean): Promise<Network> {
  const listenAddress = isOpenToLan ? '0.0.0.0' : LOOPBACK_ADDRESS;
  return {
    isOpenToLan,
    listenAddress,
    publicHostname: isOpenToLan ? getLanAddress() : 'localhost',
    ports: await choosePorts(listenAddress, process.env),
  };
}
