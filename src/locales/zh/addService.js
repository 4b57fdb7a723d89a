export default {
  title: '添加服务',
  search: '搜索服务商',
  balanceSection: '余额与用量',
  planSection: '套餐与连接检测',
  relayTitle: 'OpenAI 兼容中转站',
  customTitle: '自定义服务',
  subtitles: {
    deepseek: '用 API 密钥查询账户余额',
    relay: '查询中转站的额度与用量',
    custom: '任意套餐或检测地址',
  },
  namedRelaySubtitle: '查询 {{name}} 的额度与用量',
  namedCustomSubtitle: '添加“{{name}}”',
  defaultRelayName: '我的中转站',
  noMatches: '没有这个名称的内置服务商，你仍然可以自行添加。',
};
