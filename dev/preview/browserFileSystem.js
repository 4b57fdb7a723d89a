function chooseFile() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Saves by download and picks by upload. */
export const browserFileSystem = {
  async saveTextFile({ fileName, text }) {
    const href = URL.createObjectURL(new Blob([text]));
    const link = document.createElement('a');
    Object.assign(link, { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return true;
  },

  async pickTextFile({ maxBytes }) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    return file.size > maxBytes
      ? { isTooLarge: true }
      : { text: await file.text() };
  },
};
