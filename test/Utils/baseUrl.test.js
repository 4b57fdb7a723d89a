import { ProviderKind } from '../../src/Constants/enums';
import {
  getCheckEndpointUrl,
  getKeyOrigin,
  isInsecureBaseUrl,
} from '../../src/Utils/baseUrl';

test.each([
  'relay.test',
  'https://relay.test/v1/',
  'https://relay.test//v1/v1',
  'https://relay.test/v1beta?key=1#top',
  'https://relay.test/v1/chat/completions',
  'https://relay.test/anthropic/v1/messages',
])('derives the check endpoint from %s', baseUrl => {
  expect(getCheckEndpointUrl(baseUrl)).toBe('https://relay.test/v1/models');
});

test('keeps the port and path prefix in the check endpoint', () => {
  expect(getCheckEndpointUrl('relay.test:8443/team/v1')).toBe(
    'https://relay.test:8443/team/v1/models',
  );
});

test('derives no check endpoint from an invalid base URL', () => {
  expect(getCheckEndpointUrl('not a url')).toBe('');
});

test.each([
  [ProviderKind.DEEPSEEK, 'other.test', 'https://api.deepseek.com'],
  [ProviderKind.RELAY, 'Relay.test:443/v1', 'https://relay.test'],
  [ProviderKind.RELAY, null, null],
  [ProviderKind.CUSTOM, 'relay.test', null],
])('the key origin of %s with %s is %s', (providerKind, baseUrl, expected) => {
  expect(getKeyOrigin({ providerKind, baseUrl })).toBe(expected);
});

test.each([
  ['http://relay.test', true],
  ['http://localhost.relay.test', true],
  ['http://203.0.113.7', true],
  ['relay.test', false],
  ['http://192.168.1.5:3000', false],
  ['http://[::1]:3000', false],
  ['http://nas.local', false],
])('isInsecureBaseUrl(%s) is %s', (baseUrl, expected) => {
  expect(isInsecureBaseUrl(baseUrl)).toBe(expected);
});
