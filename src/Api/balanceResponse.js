/* global TextEncoder */
import { FailureReason } from '../Constants/enums';
import { parseJson } from '../Utils/parseJson';
import { parseHttpUrl } from '../Utils/url';
import { BalanceError } from './balanceError';

const MAX_RESPONSE_BYTES = 1000000;

const REASON_BY_HTTP_STATUS = {
  402: FailureReason.PAYMENT_REQUIRED,
  404: FailureReason.UNKNOWN_FORMAT,
  408: FailureReason.TIMEOUT,
  410: FailureReason.UNKNOWN_FORMAT,
  429: FailureReason.RATE_LIMITED,
};

// one-api's messages and LiteLLM's error type.
const EXHAUSTED_MARKER = /额度已用尽/;
const EXPIRED_MARKER = /已过期|expired_key/;

function isRejection({ status }) {
  return status === 401 || status === 403;
}

function isRedirect(response, requestUrl) {
  const { status, type, url } = response;
  if (type === 'opaqueredirect' || (status >= 300 && status < 400)) {
    return true;
  }
  if (!url || url === requestUrl) {
    return false;
  }
  // React Native follows redirects regardless of the request's options and can
  // drop Authorization on the way, so a rejection then says nothing of the key.
  const requested = parseHttpUrl(requestUrl).url;
  const final = parseHttpUrl(url).url;
  return (
    final?.origin !== requested?.origin ||
    (final?.href !== requested?.href && isRejection(response))
  );
}

/** Resolves to the body text, or null when it exceeds MAX_RESPONSE_BYTES. */
async function readBoundedText(response) {
  if (Number(response.headers.get('Content-Length')) > MAX_RESPONSE_BYTES) {
    return null;
  }
  const text = await response.text();
  const isTooLarge =
    text.length > MAX_RESPONSE_BYTES ||
    new TextEncoder().encode(text).length > MAX_RESPONSE_BYTES;
  return isTooLarge ? null : text;
}

function parseBody(text) {
  return parseJson(text.trim()) ?? null;
}

function getRejectionReason(response, text) {
  const body = parseBody(text);
  const isHtml =
    /html/i.test(response.headers.get('Content-Type')) || /^\s*</.test(text);
  if (response.status === 403 && body === null && isHtml) {
    return FailureReason.BLOCKED;
  }
  const message = [body?.error?.message, body?.error?.type, body?.message]
    .filter(part => typeof part === 'string')
    .join(' ');
  if (EXHAUSTED_MARKER.test(message)) {
    return FailureReason.KEY_EXHAUSTED;
  }
  return EXPIRED_MARKER.test(message)
    ? FailureReason.KEY_EXPIRED
    : FailureReason.KEY_REJECTED;
}

/**
 * Resolves to {httpStatus, body}; body is null unless the response is a 2xx
 * with valid JSON. Throws a BalanceError for a failure that has a known cause.
 */
export async function readResponse(response, requestUrl) {
  const httpStatus = response.status;
  if (isRedirect(response, requestUrl)) {
    throw new BalanceError(FailureReason.REDIRECTED);
  }
  if (httpStatus >= 500) {
    throw new BalanceError(FailureReason.SERVER_ERROR, httpStatus);
  }
  if (httpStatus in REASON_BY_HTTP_STATUS) {
    throw new BalanceError(REASON_BY_HTTP_STATUS[httpStatus], httpStatus);
  }
  const text = await readBoundedText(response);
  if (isRejection(response)) {
    throw new BalanceError(
      getRejectionReason(response, text ?? ''),
      httpStatus,
    );
  }
  if (text === null) {
    throw new BalanceError(FailureReason.RESPONSE_TOO_LARGE, httpStatus);
  }
  return { httpStatus, body: httpStatus < 300 ? parseBody(text) : null };
}
