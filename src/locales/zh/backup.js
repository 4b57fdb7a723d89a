export default {
  title: '导入备份',
  export: {
    title: '导出备份',
    subtitle: '不包含 API 密钥',
    saved: '备份已保存。导入后需要重新填写 API 密钥。',
    failed: '无法保存备份。请释放一些空间或换个位置后重试。',
  },
  intro: {
    title: '把卡片迁移过来',
    message:
      '选择通过“导出备份”生成的文件。导入前可以先查看将添加的内容，手机上已有的卡片不会被更改。',
  },
  chooseFile: '选择文件',
  chooseAnotherFile: '选择其他文件',
  errorTitle: '未导入任何内容',
  errors: {
    read_failed: '无法打开此文件。如果它在网盘中，请先下载到手机。',
    too_large: '此文件超过 5 MB，超出了 Meterdeck 备份的大小上限。',
    not_utf8:
      '此文件不是 UTF-8 文本。如果编辑过备份，请以 UTF-8 编码重新保存。',
    not_json:
      '此文件不是有效的 JSON。它可能是其他类型的文件、内容不完整，或在编辑时损坏。',
    not_backup:
      '此文件不是 Meterdeck 备份。请查找名称以“meterdeck-backup”开头的文件。',
    newer_version: '此备份由更新版本的 Meterdeck 生成。请更新应用后再导入。',
    invalid_field: '备份中的“{{field}}”缺失或无效。请修正，或重新导出备份。',
    invalid_card:
      '第 {{cardNumber}} 张卡片（{{name}}）的“{{field}}”缺失或无效。请修正，或重新导出备份。',
    invalid_card_name:
      '第 {{cardNumber}} 张卡片的“name”缺失或无效。请修正，或重新导出备份。',
    duplicate_id:
      '第 {{firstCardNumber}} 张和第 {{cardNumber}} 张卡片的“id”相同。请删除其中一张，或重新导出备份。',
  },
  preview: {
    newCards: '将添加（{{selectedCount}} / {{cardCount}}）',
    existingCards: '手机上已有，将跳过（{{cardCount}}）',
    noNewCards: '此备份中没有可添加的新卡片。',
    keyHost: '密钥发往 {{host}}',
    checkHost: '检测 {{host}}',
    noHost: '未设置检测地址',
    showMore: '显示更多',
    keyHint:
      '备份不包含 API 密钥。之后填写的密钥会发往所示地址，请只导入你认得地址的卡片。',
    settingsTitle: '导入偏好设置和汇率',
    settingsSubtitle: '将替换这部手机上的现有设置',
    importCards_one: '导入 {{count}} 张卡片',
    importCards_other: '导入 {{count}} 张卡片',
    importSettings: '导入偏好设置',
    importNothing: '没有可导入的内容',
  },
  limit: {
    title_one: '还可免费添加 {{count}} 张卡片',
    title_other: '还可免费添加 {{count}} 张卡片',
    fullTitle: '免费卡片名额已用完',
    message:
      '取消勾选一张即可改选其他卡片，也可以订阅后全部添加。其余卡片以后仍可从同一文件导入。',
    fullMessage: '订阅后即可添加这些卡片，也可以先删除部分现有卡片再导入。',
    action: '订阅 Meterdeck Plus',
  },
  result: {
    cards_one: '已导入 {{count}} 张卡片',
    cards_other: '已导入 {{count}} 张卡片',
    settings: '已导入偏好设置',
    keys_one:
      '有 {{count}} 张卡片需要 API 密钥才能显示余额。请打开卡片并点按“添加 API 密钥”。',
    keys_other:
      '有 {{count}} 张卡片需要 API 密钥才能显示余额。请逐张打开并点按“添加 API 密钥”。',
    complete: '所选内容已全部保存到这部手机。',
    reminders: '续费提醒已开启，但暂时无法送达。',
    action: '查看我的卡片',
  },
};
