import { BalanceStatus, FailureReason } from '../Constants/enums';
import { BalanceError, settleRequest } from './balanceError';
import { FORMATS } from './balanceFormats';
import { isOneApiServer, oneApi } from './balanceFormats/oneApi';
import { openAiBilling } from './balanceFormats/openAiBilling';

const PROBED_FORMATS = FORMATS.filter(format => format.isProbed);

/**
 * Resolves to {format, fields} or {format, error, isMismatch}; isMismatch means
 * that the format's route is absent or answers in another shape.
 */
async function readFormat(format, client, context) {
  const { value, error } = await settleRequest(format.read(client, context));
  const storedFormat = { id: format.id, root: client.root };
  if (value) {
    return { format: storedFormat, fields: value };
  }
  return {
    format: storedFormat,
    error: error ?? new BalanceError(FailureReason.MALFORMED_RESPONSE),
    isMismatch: !error || [404, 410].includes(error.httpStatus),
  };
}

/** Resolves to null when remembered is absent or belongs to another base URL. */
async function readRememberedFormat(remembered, clients, context) {
  const format = FORMATS.find(({ id }) => id === remembered?.id);
  const client = clients.find(({ root }) => root === remembered?.root);
  if (!format || !client) {
    return null;
  }
  // The status route may have been down at detection, leaving the unit unknown.
  const hasUnit = format === openAiBilling && (await isOneApiServer(client));
  return readFormat(hasUnit ? oneApi : format, client, context);
}

/** Many servers answer 401 on unknown paths, so /v1/models validates the key. */
async function confirmRejection({ client, error }) {
  const models = await settleRequest(client.get('/v1/models'));
  const isKeyValid = (models.value ?? models.error).httpStatus === 200;
  return isKeyValid ? new BalanceError(FailureReason.UNKNOWN_FORMAT) : error;
}

async function probeFormats(clients, context) {
  let rejection = null;
  let redirect = null;
  for (const client of clients) {
    for (const format of PROBED_FORMATS) {
      const result = await readFormat(format, client, context);
      const { error } = result;
      if (error?.status === BalanceStatus.AUTH_ERROR && error.httpStatus) {
        rejection ??= { client, error };
      } else if (error?.reason === FailureReason.REDIRECTED) {
        redirect = error;
      } else if (!result.isMismatch) {
        // An HTTP failure does not show that the server has this format.
        return error ? { error } : result;
      }
    }
  }
  if (rejection) {
    return { error: await confirmRejection(rejection) };
  }
  return { error: redirect ?? new BalanceError(FailureReason.UNKNOWN_FORMAT) };
}

/**
 * Finds the server's format and reads it. clients has one entry per candidate
 * root, the bare origin last. Resolves to {fields} or {error}, with format
 * ({id, root}) when it is known.
 */
export async function detectAndRead({ clients, rememberedFormat, context }) {
  // 1. A known host has exactly one format, at its origin.
  const hostFormat = FORMATS.find(({ hostnames }) =>
    hostnames?.includes(context.hostname),
  );
  if (hostFormat) {
    return readFormat(hostFormat, clients[clients.length - 1], context);
  }

  // 2. The remembered format holds until its route or shape is gone.
  const remembered = await readRememberedFormat(
    rememberedFormat,
    clients,
    context,
  );
  if (remembered && !remembered.isMismatch) {
    return remembered;
  }

  // 3. The one-api family identifies itself without a key.
  for (const client of clients) {
    if (await isOneApiServer(client)) {
      return readFormat(oneApi, client, context);
    }
  }

  // 4. Every other format is recognised by the shape of its response.
  const probed = await probeFormats(clients, context);

  // 5. A known server that now matches nothing is faulty, not unsupported.
  const isFaulty =
    remembered?.error.reason === FailureReason.MALFORMED_RESPONSE &&
    probed.error?.reason === FailureReason.UNKNOWN_FORMAT;
  return isFaulty ? remembered : probed;
}
