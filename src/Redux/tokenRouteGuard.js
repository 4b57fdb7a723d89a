import { oneApi } from '../Api/balanceFormats/oneApi';
import { createHostLimiter } from '../Api/requestLimiter';
import { ProviderKind } from '../Constants/enums';

function mayBeNewApi({ providerKind, format }) {
  return (
    providerKind === ProviderKind.RELAY && (!format || format.id === oneApi.id)
  );
}

/**
 * Returns guardTokenRoute(host, request, read), which calls
 * `read(tokenRouteRequestedAt)` and resolves to its reading. fetchBalance
 * reports its use of new-api's token route only when it ends, so calls that may
 * use the route run one at a time per host.
 */
export function createTokenRouteGuard() {
  const limitHost = createHostLimiter(1);
  const requestedAtByHost = new Map();

  return function guardTokenRoute(host, request, read) {
    if (!mayBeNewApi(request)) {
      // The current time closes the route, in case the server software changed.
      return read(new Date().toISOString());
    }
    return limitHost(host, async () => {
      const reading = await read(requestedAtByHost.get(host));
      if (reading?.tokenRouteRequestedAt) {
        requestedAtByHost.set(host, reading.tokenRouteRequestedAt);
      }
      return reading;
    });
  };
}
