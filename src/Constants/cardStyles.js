import { LOGO_ICON_PREFIX, PROVIDERS } from './providers';

export const CARD_COLORS = [
  '#4560F0',
  '#7444DC',
  '#C2254F',
  '#B8522F',
  '#0B7D63',
  '#454B54',
  '#21709F',
  '#0E7480',
  '#4A7520',
  '#96600A',
  '#A82C9C',
  '#1E293B',
];

const MATERIAL_ICON_NAMES = [
  'auto-awesome',
  'hub',
  'smart-toy',
  'psychology',
  'chat',
  'forum',
  'bolt',
  'lightbulb',
  'code',
  'terminal',
  'data-object',
  'api',
  'memory',
  'dns',
  'cloud',
  'storage',
  'router',
  'public',
  'image',
  'brush',
  'movie',
  'mic',
  'music-note',
  'translate',
  'search',
  'edit-note',
  'menu-book',
  'school',
  'science',
  'insights',
  'rocket-launch',
  'extension',
  'work',
  'groups',
  'vpn-key',
  'account-balance-wallet',
];

const LOGO_ICON_KEYS = PROVIDERS.map(({ iconKey }) => iconKey).filter(iconKey =>
  iconKey.startsWith(LOGO_ICON_PREFIX),
);

export const ICON_KEYS = [...MATERIAL_ICON_NAMES, ...LOGO_ICON_KEYS];
