export default {
  title: 'Add service',
  search: 'Search providers',
  balanceSection: 'Balance and usage',
  planSection: 'Plan and connection check',
  relayTitle: 'OpenAI-compatible relay',
  customTitle: 'Custom service',
  subtitles: {
    deepseek: 'Account balance from your API key',
    relay: 'Quota and usage from your relay',
    custom: 'Any plan or endpoint',
  },
  namedRelaySubtitle: 'Quota and usage from {{name}}',
  namedCustomSubtitle: 'Add “{{name}}”',
  defaultRelayName: 'My relay',
  noMatches: 'No built-in provider has that name. You can still add it.',
};
