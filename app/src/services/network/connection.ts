import { addEventListener, configure } from '@react-native-community/netinfo';

/**
 * Reports whether our own server can be reached, at once and then on every change. Left to its
 * defaults netinfo polls Google, so nothing else may use it. Configuring it drops its earlier
 * listeners: keep one watch, and start another only to replace it.
 */
export function watchConnection(
  serverUrl: string,
  onChange: (online: boolean) => void,
): () => void {
  let watching = true;
  let reported: boolean | undefined;

  function report(online: boolean): void {
    if (!watching || online === reported) return;
    reported = online;
    onChange(online);
  }

  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
    reachabilityTest(response) {
      // A Wi-Fi login page answers 200 too, but not with JSON.
      const ours = response.ok && (response.headers.get('content-type') ?? '').includes('json');
      // Android's own "no internet" reaches listeners even when a server on the LAN answers.
      report(ours);
      return Promise.resolve(ours);
    },
  });
  const unsubscribe = addEventListener(({ isConnected, isInternetReachable }) => {
    report(isConnected !== false && isInternetReachable !== false);
  });

  return () => {
    watching = false;
    unsubscribe();
  };
}
