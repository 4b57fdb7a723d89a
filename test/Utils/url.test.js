import { getHostname, parseHttpUrl } from '../../src/Utils/url';

test.each([
  ['relay.test', 'https://relay.test/'],
  [' \u3000relay.test/v1\n', 'https://relay.test/v1'],
  ['\uFEFFrelay\u200B.test', 'https://relay.test/'],
  ['HTTPS://Relay.TEST/Team', 'https://relay.test/Team'],
  ['"https://relay.test/v1"', 'https://relay.test/v1'],
  ['https：//relay。test：8443／v1', 'https://relay.test:8443/v1'],
  ['https://relay.test/v1。', 'https://relay.test/v1'],
  ['https://relay.test,', 'https://relay.test/'],
  ['//relay.test', 'https://relay.test/'],
  ['https:/relay.test', 'https://relay.test/'],
  ['relay.test:8443/v1', 'https://relay.test:8443/v1'],
  ['localhost:3000', 'https://localhost:3000/'],
  ['http://nas', 'http://nas/'],
  ['http://[::1]:3000', 'http://[::1]:3000/'],
  ['2001:DB8::1/v1', 'https://[2001:db8::1]/v1'],
  ['https://a.test/x@b.test', 'https://a.test/x@b.test'],
  ['xn--fiq228c.test', 'https://xn--fiq228c.test/'],
])('parses %j', (text, expected) => {
  expect(parseHttpUrl(text).url.href).toBe(expected);
});

test.each([
  [null, 'empty'],
  [' \u200B', 'empty'],
  ['not a url', 'whitespace'],
  ['ftp://relay.test', 'scheme'],
  ['mailto:me@relay.test', 'scheme'],
  ['https//relay.test', 'scheme'],
  ['https://https://relay.test', 'scheme'],
  ['https://user:pw@relay.test', 'credentials'],
  ['user:pw@relay.test', 'credentials'],
  ['https://', 'host'],
  ['/v1', 'host'],
  ['relay', 'host'],
  ['relay..test', 'host'],
  ['relay,test.com', 'host'],
  ['relay.test:99999', 'host'],
  ['https://%E4%B8%AD.test', 'host'],
  ['https://中转.test', 'non_ascii_host'],
])('rejects %j with the code %s', (text, error) => {
  expect(parseHttpUrl(text)).toEqual({ error });
});

test.each([
  ['label', `${'a'.repeat(64)}.test`, 'host_too_long'],
  ['host', `${'abcdefghi.'.repeat(25)}test`, 'host_too_long'],
  ['URL', `relay.test/${'a'.repeat(2048)}`, 'too_long'],
  ['encoded URL', `relay.test/${'中'.repeat(300)}`, 'too_long'],
])('rejects an over-long %s', (_name, text, error) => {
  expect(parseHttpUrl(text)).toEqual({ error });
});

test('getHostname removes IPv6 brackets', () => {
  expect(getHostname(parseHttpUrl('[::1]:80').url)).toBe('::1');
});
