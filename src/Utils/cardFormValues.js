import { millisecondsInSecond } from 'date-fns/constants';
import { CHECK_METHODS } from '../Constants/enums';
import { DEFAULT_CHECK_TIMEOUT_MS, MAX_NAME_LENGTH } from '../Constants/limits';
import { parseApiKey } from './apiKey';
import { getCheckEndpointUrl, isInsecureBaseUrl } from './baseUrl';
import {
  isKeyOriginChanged,
  KeyAction,
  normalizeName,
  parseThreshold,
  parseTimeoutMs,
} from './cardFormSchema';
import { hasCurrencyMismatch, parsePrice } from './money';
import { parseHttpUrl } from './url';

/** The records that a new card of `provider` starts from. */
export function createBlankService(provider, name = provider.name ?? '') {
  return {
    card: {
      providerKind: provider.kind,
      providerId: provider.id,
      name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
      iconKey: provider.iconKey,
      colorHex: provider.colorHex,
      isFavorite: false,
      isVisible: true,
      lowBalanceThreshold: null,
    },
    credential: { baseUrl: null, allowsInsecureHttp: false },
    checkConfig: {
      endpointUrl: provider.checkEndpointUrl,
      method: CHECK_METHODS[0],
      timeoutMs: DEFAULT_CHECK_TIMEOUT_MS,
    },
  };
}

export function toFormValues(service, defaultCurrency) {
  const { card, plan, credential, checkConfig } = service;
  return {
    name: card.name,
    iconKey: card.iconKey,
    colorHex: card.colorHex,
    isFavorite: card.isFavorite,
    isVisible: card.isVisible,
    presetId: plan?.presetId ?? null,
    price: plan?.monthlyPrice.toFixed(2) ?? '',
    currency: plan?.currency ?? defaultCurrency,
    renewalDay: plan?.renewalDay ?? null,
    baseUrl: credential.baseUrl ?? '',
    allowsInsecureHttp: credential.allowsInsecureHttp,
    apiKey: '',
    keyAction: KeyAction.KEEP,
    threshold: String(card.lowBalanceThreshold ?? ''),
    endpointUrl: checkConfig.endpointUrl,
    isEndpointCustom:
      checkConfig.endpointUrl !== getCheckEndpointUrl(credential.baseUrl),
    method: checkConfig.method,
    timeout: String(checkConfig.timeoutMs / millisecondsInSecond),
  };
}

function toPlan({ presetId, price, currency, renewalDay }) {
  const monthlyPrice = parsePrice(price);
  return monthlyPrice === null || hasCurrencyMismatch(price, currency)
    ? null
    : { presetId, monthlyPrice, currency, renewalDay };
}

/** Drops the query and fragment: they are never requested and can hold a secret. */
export function toCredential({ baseUrl, allowsInsecureHttp }) {
  const { url } = parseHttpUrl(baseUrl);
  return {
    baseUrl: url ? url.origin + url.pathname.replace(/\/+$/, '') : null,
    allowsInsecureHttp: allowsInsecureHttp && isInsecureBaseUrl(baseUrl),
  };
}

/** Returns the typed key, undefined to keep the saved key, or null for no key. */
export function toApiKey({ apiKey, keyAction, baseUrl }, context) {
  const keepsSavedKey =
    context.savedKeyOrigin !== null &&
    keyAction !== KeyAction.REMOVE &&
    !isKeyOriginChanged(baseUrl, context);
  return parseApiKey(apiKey).apiKey ?? (keepsSavedKey ? undefined : null);
}

/** Returns the argument of saveCard. An invalid value maps to an absent one. */
export function toCardDraft(values, context) {
  return {
    cardId: context.cardId,
    card: {
      providerKind: context.providerKind,
      providerId: context.providerId,
      name: normalizeName(values.name),
      iconKey: values.iconKey,
      colorHex: values.colorHex,
      isFavorite: values.isFavorite,
      isVisible: values.isVisible,
      lowBalanceThreshold: parseThreshold(values.threshold).value ?? null,
    },
    plan: toPlan(values),
    credential: toCredential(values),
    checkConfig: {
      endpointUrl: parseHttpUrl(values.endpointUrl).url?.href ?? '',
      method: values.method,
      timeoutMs: parseTimeoutMs(values.timeout),
    },
    apiKey: toApiKey(values, context),
  };
}

/** True when `draft` replaces or removes the key, or changes where it is sent. */
export function isCredentialChanged(draft, savedCredential) {
  return (
    draft.apiKey !== undefined ||
    draft.credential.baseUrl !== savedCredential?.baseUrl ||
    draft.credential.allowsInsecureHttp !== savedCredential.allowsInsecureHttp
  );
}
