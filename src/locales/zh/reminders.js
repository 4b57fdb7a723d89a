export default {
  title: '续费提醒',
  leadDaysTitle: '在 09:00 提醒我',
  leadDays: {
    off: '关闭',
    0: '续费当天',
    1: '提前 1 天',
    3: '提前 3 天',
    7: '提前 7 天',
  },
  offHint:
    '在每个套餐续费前收到通知，已隐藏的卡片也包括在内。离线也能收到提醒。',
  blocked: {
    denied: {
      title: '通知已关闭',
      message:
        '请在手机的系统设置中允许 Meterdeck 发送通知，否则无法收到提醒。',
      action: '打开系统设置',
    },
    undetermined: {
      title: '需要通知权限',
      message: '提醒已开启，但这部手机还没有允许 Meterdeck 发送通知。',
      action: '允许通知',
    },
    failed: {
      title: '无法更新提醒',
      message: '手机没有接受提醒计划，部分提醒可能缺失或已过时。',
      action: '重试',
    },
  },
  upcoming: {
    title: '接下来的提醒',
    renewal: '{{date}}续费 {{price}}',
    hint: 'Meterdeck 会安排最近的 {{maxCount}} 条提醒，每次打开应用时自动补齐。省电模式可能让提醒稍有延迟。',
    empty:
      '暂时没有需要提醒的项目。为卡片填写价格和续费日后，提醒会显示在这里。',
  },
  notification: {
    title: {
      0: '{{name}} 今天续费',
      1: '{{name}} 明天续费',
      3: '{{name}} 将在 3 天后续费',
      7: '{{name}} 将在 7 天后续费',
    },
    body: '{{date}}需支付 {{price}}。',
  },
};
