export function createFakeClipboard({ text = '' } = {}) {
  return {
    getString: async () => text,
    setString(value) {
      text = value;
    },
  };
}
