export function createFakeClipboard() {
  let text = '';
  return {
    getString: async () => text,
    setString(value) {
      text = value;
    },
  };
}
