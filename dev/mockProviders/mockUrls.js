export const MOCK_URLS = {
  newApi: 'https://relay.example.com',
  oneApi: 'https://one-api.example.com',
  rawUnits: 'https://raw-units.example.com',
  sub2api: 'https://sub2api.example.com',
  liteLlm: 'https://litellm.example.com',
  literalIp: 'http://192.168.1.20:3000',
  serverError: 'https://down.example.com',
  unreachable: 'https://relay.invalid',
  unresponsive: 'https://10.255.255.1',
};
