import { ProviderKind } from './enums';
import { PLAN_PRESETS } from './planPresets';

/** An iconKey is this prefix and a provider id, or a Material icon name. */
export const LOGO_ICON_PREFIX = 'logo:';

// The check endpoints have not been tested against the live services.
const CHECK_ONLY_PROVIDERS = [
  {
    id: 'openai',
    name: 'ChatGPT',
    colorHex: '#0B7D63',
    checkEndpointUrl: 'https://api.openai.com/v1/models',
  },
  {
    id: 'claude',
    name: 'Claude',
    colorHex: '#B8522F',
    checkEndpointUrl: 'https://api.anthropic.com/v1/models',
  },
  {
    id: 'gemini',
    name: 'Gemini',
    colorHex: '#2563D9',
    checkEndpointUrl: 'https://generativelanguage.googleapis.com/v1beta/models',
  },
  {
    id: 'cursor',
    name: 'Cursor',
    colorHex: '#26262B',
    checkEndpointUrl: 'https://api2.cursor.sh/',
  },
  {
    id: 'github-copilot',
    name: 'Copilot',
    colorHex: '#5B2DB8',
    checkEndpointUrl: 'https://api.githubcopilot.com/models',
  },
  {
    id: 'perplexity',
    name: 'Perplexity',
    colorHex: '#0E7480',
    checkEndpointUrl: 'https://api.perplexity.ai/',
  },
  {
    id: 'grok',
    name: 'Grok',
    colorHex: '#3F3F46',
    checkEndpointUrl: 'https://api.x.ai/v1/models',
  },
  {
    id: 'mistral',
    name: 'Mistral',
    colorHex: '#C4530A',
    checkEndpointUrl: 'https://api.mistral.ai/v1/models',
  },
  {
    id: 'kimi',
    name: 'Kimi',
    colorHex: '#205DEB',
    checkEndpointUrl: 'https://api.moonshot.cn/v1/models',
  },
  {
    id: 'qwen',
    name: 'Qwen',
    colorHex: '#615CED',
    checkEndpointUrl:
      'https://dashscope.aliyuncs.com/compatible-mode/v1/models',
  },
  {
    id: 'midjourney',
    name: 'Midjourney',
    colorHex: '#1E293B',
    checkEndpointUrl: 'https://www.midjourney.com/',
  },
  {
    id: 'minimax',
    name: 'MiniMax',
    colorHex: '#FE603C',
    checkEndpointUrl: 'https://api.minimax.cn/v1/models',
  },
  {
    id: 'kiro',
    name: 'Kiro',
    colorHex: '#9046FF',
    checkEndpointUrl: 'https://kiro.dev/',
  },
  {
    id: 'opencode',
    name: 'OpenCode',
    colorHex: '#57534E',
    checkEndpointUrl: 'https://opencode.ai/zen/v1/models',
  },
  {
    id: 'groq',
    name: 'Groq',
    colorHex: '#F56844',
    checkEndpointUrl: 'https://api.groq.com/openai/v1/models',
  },
  {
    id: 'zhipu',
    name: 'Zhipu GLM',
    colorHex: '#3859FF',
    checkEndpointUrl: 'https://open.bigmodel.cn/api/paas/v4/models',
  },
  {
    id: 'zai',
    name: 'Z.ai',
    colorHex: '#E85A6A',
    checkEndpointUrl: 'https://api.z.ai/api/paas/v4/models',
  },
  {
    id: 'doubao',
    name: 'Doubao',
    colorHex: '#3370FF',
    checkEndpointUrl: 'https://ark.cn-beijing.volces.com/api/v3/models',
  },
  {
    id: 'xiaomi-mimo',
    name: 'Xiaomi MiMo',
    colorHex: '#FF6900',
    checkEndpointUrl: 'https://api.xiaomimimo.com/v1/models',
  },
  {
    id: 'stepfun',
    name: 'StepFun',
    colorHex: '#2196F2',
    checkEndpointUrl: 'https://api.stepfun.com/v1/models',
  },
];

/** The built-in providers in display order. The UI translates a null name. */
export const PROVIDERS = [
  {
    id: 'deepseek',
    kind: ProviderKind.DEEPSEEK,
    name: 'DeepSeek',
    colorHex: '#4560F0',
    iconKey: `${LOGO_ICON_PREFIX}deepseek`,
    checkEndpointUrl: 'https://api.deepseek.com/models',
    presets: [],
  },
  {
    id: 'relay',
    kind: ProviderKind.RELAY,
    name: null,
    colorHex: '#7444DC',
    iconKey: 'hub',
    checkEndpointUrl: '',
    presets: [],
  },
  {
    id: 'custom',
    kind: ProviderKind.CUSTOM,
    name: null,
    colorHex: '#454B54',
    iconKey: 'auto-awesome',
    checkEndpointUrl: '',
    presets: [],
  },
  ...CHECK_ONLY_PROVIDERS.map(provider => ({
    ...provider,
    kind: ProviderKind.CHECK_ONLY,
    iconKey: `${LOGO_ICON_PREFIX}${provider.id}`,
    presets: PLAN_PRESETS[provider.id] ?? [],
  })),
];
