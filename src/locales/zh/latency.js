export default {
  title: '延迟',
  locked: '订阅 Meterdeck Plus，查看 24 小时和 7 天的历史记录。',
  unlock: '解锁',
  rangeLabel: '时间范围',
  range: { day: '24 小时', week: '7 天' },
  period: { day: '24 小时', week: '7 天' },
  now: '现在',
  loading: '正在加载历史记录…',
  empty: '最近 {{period}}没有检测记录。\n检测一次即可开始绘制图表。',
  readFailed: '无法读取历史记录，点按重试。',
  statistic: { median: '中位数', p95: '95 分位', reachable: '连通率' },
  readout: {
    median: '中位数 {{durationMs}} ms',
    noResponse: '无响应',
    failures: '{{failureCount}}/{{resultCount}} 次失败',
  },
  summary:
    '最近 {{period}}的延迟。中位数 {{median}}，95 分位 {{p95}}，连通率 {{reachable}}。共检测 {{resultCount}} 次，其中 {{failureCount}} 次无响应。',
  summary_noResponse:
    '最近 {{period}}的延迟。共检测 {{resultCount}} 次，均无响应。',
};
