export default {
  title: '续费',
  perMonth: '每月',
  perYear: '每年',
  ratesFrom: '按 {{date}}的汇率折算',
  nextDays: '未来 {{days}} 天',
  showAll: '显示全部 {{cardCount}} 项',
  later: '之后',
  hidden: '已隐藏',
  empty: {
    title: '还没有续费项目',
    message: '为卡片填写价格和续费日后，下一笔扣款会显示在这里。',
    action: '返回我的卡片',
  },
};
