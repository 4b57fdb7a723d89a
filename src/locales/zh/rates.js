export default {
  title: '汇率',
  summary: {
    noHomeCurrency: '需要先选择本位币',
    rateCount: '{{rateCount}} 个汇率',
  },
  introduction:
    '请输入每种货币折合多少 {{homeCurrency}}。Meterdeck 不会联网获取汇率。',
  savedAt: '汇率日期 {{date}}。保存后日期会更新为今天。',
  fieldLabel: '1 {{currency}} 折合 {{homeCurrency}}',
  example: '你每月的 {{amount}} ≈ {{convertedAmount}}',
  missingRate: '用于折算你每月的 {{amount}}',
  errors: {
    negative: '汇率不能为负数。',
    format: '请输入数字，例如 0.14。',
    decimals: '最多保留 6 位小数。',
    too_large: '汇率不能超过 99,999,999。',
    zero: '汇率必须大于零。',
    ambiguous:
      '无法判断逗号是千位分隔符还是小数点。请把 1,350 写成 1350 或 1.35。',
  },
  noHomeCurrency: {
    title: '选择本位币',
    message: 'Meterdeck 会按你在这里输入的汇率，把所有套餐折算成该货币。',
    action: '选择货币',
  },
  nothingToConvert: {
    title: '无需折算',
    message: '有套餐以 {{homeCurrency}} 以外的货币计价时，可在这里输入汇率。',
  },
};
