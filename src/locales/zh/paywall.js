export default {
  title: 'Meterdeck Plus',
  subtitles: {
    atLimit: '{{cardLimit}} 张免费卡片已全部用完。',
    overLimit: '现有的 {{cardCount}} 张卡片都会保留，订阅后可继续添加。',
    general: '你在用的每项服务，都能一目了然。',
  },
  benefits: {
    cards: { title: '卡片数量不限', detail: '所有套餐、密钥和中转站集中管理' },
    latency: { title: '延迟历史', detail: '每张卡片的 24 小时和 7 天图表' },
    retention: { title: '卡片始终属于你', detail: '取消订阅不会删除任何内容' },
  },
  durations: {
    day_one: '1 天',
    day_other: '{{count}} 天',
    week_one: '1 周',
    week_other: '{{count}} 周',
    month_one: '1 个月',
    month_other: '{{count}} 个月',
    year_one: '1 年',
    year_other: '{{count}} 年',
  },
  units: {
    day: '天',
    week: '周',
    month: '月',
    year: '年',
  },
  trialOffer: {
    title: '免费试用 {{trial}}',
    detail: '之后每{{period}}续费',
    terms:
      '免费试用 {{trial}}，之后每{{period}} {{price}}。订阅会自动续费，除非你在试用或当前周期结束前至少 24 小时在商店设置中取消。',
  },
  paidOffer: {
    title: '今天开始',
    detail: '每{{period}}续费',
    terms:
      '今天支付 {{price}}，之后每{{period}}按此价格自动续费，除非你在当前周期结束前至少 24 小时在商店设置中取消。',
  },
  renewalTerms:
    '价格以你所在地区的应用商店为准。订阅会自动续费，除非你在当前周期结束前至少 24 小时在商店设置中取消。',
  scope:
    '不包含 AI 订阅、API 额度或中转站费用。不订阅也可以使用 Meterdeck，最多 {{cardLimit}} 张卡片。',
  loadingPrice: '正在获取价格…',
  storeUnreachable: '无法连接应用商店，请检查网络。',
  subscribe: '订阅',
  restore: '恢复购买',
  terms: '使用条款',
  privacy: '隐私声明',
  activated: 'Meterdeck Plus 已生效。',
  outcomes: {
    purchased: '应用商店尚未确认这笔购买，请稍后点按“恢复购买”。',
    pending: '正在等待批准。应用商店确认购买后，Plus 会立即生效。',
    restored: '订阅已恢复。',
    nothing_to_restore: '此商店账号没有可恢复的订阅。',
    purchase_failed: '购买未能完成。请重试；如已扣款，请点按“恢复购买”。',
    restore_failed: '无法恢复购买。请检查网络和商店账号后重试。',
    manage_failed: '应用商店没有响应。请重试，或在商店账号中打开“订阅”。',
  },
};
