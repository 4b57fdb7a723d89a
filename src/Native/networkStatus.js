import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribe(listener) {
  // isConnected is null while unknown. isInternetReachable is not used: it is
  // false without the probe, and on a local network that can reach a relay.
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}

export const networkStatus = { subscribe };
