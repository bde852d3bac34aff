import NetInfo from "@react-native-community/netinfo";

// NetInfo's reachability check polls a Google host by default. The app contacts only its own server.
NetInfo.configure({ useNativeReachability: false, reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and on each change. Returns the unsubscriber. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
