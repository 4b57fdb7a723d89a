// Monthly list prices, dated 2026-10-04 to 2026-12-16, from the public price
// list at github.com/yufeng97/coding-plan-comparison. The Perplexity and
// Midjourney prices come from third-party pages and are unconfirmed.

function createPresets(currency, rows) {
  return rows.map(([id, name, monthlyPrice]) => ({
    id,
    name,
    monthlyPrice,
    currency,
  }));
}

/** Preset plans by provider id. Saved plans refer to a preset by its id. */
export const PLAN_PRESETS = {
  openai: createPresets('USD', [
    ['openai-go', 'Go', 8],
    ['openai-plus', 'Plus', 20],
    ['openai-pro-100', 'Pro 100', 100],
    ['openai-pro-200', 'Pro 200', 200],
    ['openai-pro-500', 'Pro 500', 500],
  ]),
  claude: createPresets('USD', [
    ['claude-pro', 'Pro', 20],
    ['claude-max-formerly-max-5x', 'Max', 100],
    ['claude-ultra-formerly-max-20x', 'Ultra', 200],
  ]),
  gemini: createPresets('USD', [
    ['gemini-google-ai-plus', 'Google AI Plus', 4.99],
    ['gemini-google-ai-pro', 'Google AI Pro', 19.99],
    ['gemini-google-ai-ultra-5x', 'Google AI Ultra 5x', 99.99],
    ['gemini-google-ai-ultra-20x', 'Google AI Ultra 20x', 199.99],
  ]),
  cursor: createPresets('USD', [
    ['cursor-pro-legacy', 'Pro', 20],
    ['cursor-pro-plus-legacy', 'Pro+', 60],
    ['cursor-ultra-legacy', 'Ultra', 200],
  ]),
  'github-copilot': createPresets('USD', [
    ['github-copilot-pro', 'Pro', 10],
    ['github-copilot-pro-plus', 'Pro+', 39],
    ['github-copilot-max', 'Max', 100],
  ]),
  perplexity: createPresets('USD', [
    ['perplexity-pro', 'Pro', 20],
    ['perplexity-max', 'Max', 200],
  ]),
  grok: createPresets('USD', [
    ['grok-x-subscription-plus', 'X Subscription Plus', 8],
    ['grok-x-subscription-premium', 'X Subscription Premium', 30],
    ['grok-x-subscription-super', 'X Subscription Super', 100],
    ['grok-x-subscription-ultra', 'X Subscription Ultra', 200],
    ['grok-supergrok-legacy', 'SuperGrok', 30],
  ]),
  mistral: createPresets('USD', [['mistral-vibe-pro', 'Vibe Pro', 14.99]]),
  kimi: createPresets('CNY', [
    ['kimi-plus', 'Plus', 99],
    ['kimi-pro', 'Pro', 199],
    ['kimi-max', 'Max', 699],
    ['kimi-ultra', 'Ultra', 1399],
  ]),
  qwen: createPresets('CNY', [
    ['qwen-token-plan-lite', 'Token Plan Lite', 39],
    ['qwen-token-plan-essential', 'Token Plan Essential', 79],
    ['qwen-token-plan-standard', 'Token Plan Standard', 139],
    ['qwen-token-plan-pro', 'Token Plan Pro', 312],
  ]),
  midjourney: createPresets('USD', [
    ['midjourney-basic', 'Basic', 10],
    ['midjourney-standard', 'Standard', 30],
    ['midjourney-pro', 'Pro', 60],
    ['midjourney-mega', 'Mega', 120],
  ]),
  minimax: createPresets('CNY', [
    ['minimax-m-plan-go', 'M Plan Go', 49],
    ['minimax-m-plan-explore', 'M Plan Explore', 119],
    ['minimax-m-plan-build', 'M Plan Build', 469],
    ['minimax-m-plan-scale', 'M Plan Scale', 1299],
  ]),
  kiro: createPresets('USD', [
    ['kiro-pro', 'Pro', 20],
    ['kiro-pro-plus', 'Pro+', 40],
    ['kiro-pro-max', 'Pro Max', 100],
    ['kiro-power', 'Power', 200],
  ]),
  opencode: createPresets('USD', [
    ['opencode-go', 'Go', 10],
    ['opencode-go-plus', 'Go Plus', 40],
  ]),
  zhipu: createPresets('CNY', [
    ['zhipu-coding-lite', 'Coding Lite', 118],
    ['zhipu-coding-pro', 'Coding Pro', 538],
    ['zhipu-coding-max', 'Coding Max', 1078],
  ]),
  zai: createPresets('USD', [
    ['zai-coding-lite', 'Coding Lite', 18],
    ['zai-coding-pro', 'Coding Pro', 80],
    ['zai-coding-max', 'Coding Max', 168],
  ]),
  doubao: createPresets('CNY', [
    ['doubao-coding-plan-lite', 'Coding Plan Lite', 40],
    ['doubao-coding-plan-pro', 'Coding Plan Pro', 200],
  ]),
  'xiaomi-mimo': createPresets('CNY', [
    ['xiaomi-mimo-token-plan-lite', 'Token Plan Lite', 39],
    ['xiaomi-mimo-token-plan-standard', 'Token Plan Standard', 99],
    ['xiaomi-mimo-token-plan-pro', 'Token Plan Pro', 329],
    ['xiaomi-mimo-token-plan-max', 'Token Plan Max', 659],
  ]),
  stepfun: createPresets('CNY', [
    ['stepfun-step-plan-plus', 'Step Plan Plus', 99],
    ['stepfun-step-plan-pro', 'Step Plan Pro', 199],
    ['stepfun-step-plan-max', 'Step Plan Max', 399],
  ]),
};
