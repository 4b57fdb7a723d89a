import { addFailureInjection } from './failureInjection';

/**
 * In-memory file dialogs. `setPickedText(text)` sets the file that the next
 * pick returns; with null, the default, the pick is cancelled.
 */
export function createFakeFileSystem({ isSaveCancelled = false } = {}) {
  const savedFiles = [];
  let pickedText = null;

  return {
    savedFiles,
    ...addFailureInjection({
      saveTextFile(file) {
        if (!isSaveCancelled) {
          savedFiles.push(file);
        }
        return !isSaveCancelled;
      },
      pickTextFile({ maxBytes }) {
        if (pickedText === null) {
          return null;
        }
        return new TextEncoder().encode(pickedText).length > maxBytes
          ? { isTooLarge: true }
          : { text: pickedText };
      },
    }),
    setPickedText(text) {
      pickedText = text;
    },
  };
}
