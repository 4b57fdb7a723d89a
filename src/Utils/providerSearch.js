import { PROVIDERS } from '../Constants/providers';
import { RELAY_NAMES } from '../Constants/relayNames';
import { matchesQuery } from './search';

/** Company, product and Chinese names, by provider id. */
const PROVIDER_ALIASES = {
  deepseek: ['深度求索'],
  relay: ['OpenAI-compatible relay', 'proxy', '中转站', '代理', ...RELAY_NAMES],
  custom: ['Custom service', '自定义服务'],
  openai: ['OpenAI', 'GPT', 'Codex'],
  claude: ['Anthropic', 'Claude Code'],
  gemini: ['Google', '谷歌'],
  cursor: ['Anysphere'],
  'github-copilot': ['GitHub', 'Microsoft', '微软'],
  grok: ['xAI'],
  mistral: ['Le Chat'],
  kimi: ['Moonshot', '月之暗面'],
  qwen: ['Alibaba', 'Aliyun', 'Tongyi', 'DashScope', '通义千问', '阿里云百炼'],
  minimax: ['Hailuo', '海螺', '稀宇科技'],
  kiro: ['Amazon', 'AWS', '亚马逊'],
  zhipu: ['BigModel', 'ChatGLM', '智谱清言'],
  zai: ['Zhipu', 'GLM', '智谱'],
  doubao: [
    'ByteDance',
    'Volcengine',
    '豆包',
    '字节跳动',
    '火山引擎',
    '火山方舟',
  ],
  'xiaomi-mimo': ['小米'],
  stepfun: ['阶跃星辰'],
};

/** Also true when `query` contains a name, as "ChatGPT Plus" does. */
export function matchesProvider(provider, query) {
  return [provider.name, ...(PROVIDER_ALIASES[provider.id] ?? [])]
    .filter(Boolean)
    .some(name => matchesQuery(name, query) || matchesQuery(query, name));
}

export function searchProviders(query) {
  return PROVIDERS.filter(provider => matchesProvider(provider, query));
}

/** Returns the supported relay that `query` names, or undefined. */
export function findRelayName(query) {
  return RELAY_NAMES.find(name => matchesQuery(query, name));
}
