export default {
  duration: '{{durationMs}} ms',
  outcome: {
    ok: '可连通',
    http_error: '服务器错误',
    timeout: '超时',
    unreachable: '无法连通',
    invalid_url: '地址无效',
  },
};
