export default {
  subscription: {
    free: { badge: '免费版', detail: '解锁不限数量的卡片' },
    trial: {
      badge: '试用中',
      detail: '卡片不限量，含延迟图表',
      datedDetail: '免费试用至 {{date}}',
    },
    active: {
      badge: '已订阅',
      detail: '卡片不限量，含延迟图表',
      datedDetail: '当前周期至 {{date}}',
    },
    expired: { badge: '已过期', detail: '你的卡片仍然保留' },
  },
  restorePurchases: '恢复购买',
  manageSubscription: '管理订阅',
  display: '显示',
  hideIps: '隐藏 IP 地址',
  hideIpsDetail: '对所有页面生效',
  homeCurrency: '本位币',
  homeCurrencyDetail: '显示折算后的合计',
  off: '不使用',
  clearRates: {
    title: '更改本位币？',
    message:
      '现有汇率都折算为 {{homeCurrency}}。选择其他货币或“不使用”会清除这些汇率。',
    confirm: '继续',
  },
  appearance: '外观',
  appearances: { system: '跟随系统', light: '浅色', dark: '深色' },
  language: '语言',
  languages: { system: '跟随系统', en: 'English', zh: '简体中文' },
  hidden: {
    title: '已隐藏的服务',
    show: '在首页显示',
    shown: '已恢复到首页',
    openLabel: '打开 {{name}}',
    switchLabel: '在首页显示 {{name}}',
    emptyTitle: '没有隐藏的服务',
    emptyDetail: '在编辑页隐藏的卡片会出现在这里',
  },
  about: '关于',
  version: '版本',
  disclaimer:
    'Meterdeck 与所列的 AI 服务商没有关联。你的卡片和密钥只保存在这部手机上，开发者不收集任何数据。',
};
