import { createEmitter } from './emitter';
import { addFailureInjection } from './failureInjection';

export const PERMISSIONS = ['undetermined', 'granted', 'denied'];

/**
 * `promptResult` is the answer to the permission prompt. `launchCardId` is the
 * card of the notification whose press launched the app.
 */
export function createFakeNotifications({
  permission = 'undetermined',
  promptResult = 'granted',
  launchCardId = null,
} = {}) {
  const presses = createEmitter();
  let reminders = [];
  let settingsOpenCount = 0;

  return {
    ...addFailureInjection({
      getPermission: () => permission,
      requestPermission() {
        if (permission === 'undetermined') {
          permission = promptResult;
        }
        return permission;
      },
      replaceReminders(newReminders) {
        reminders = newReminders;
      },
      openSettings() {
        settingsOpenCount += 1;
      },
    }),
    subscribeToPress(listener) {
      if (launchCardId !== null) {
        // The native module delivers the launching press asynchronously.
        Promise.resolve(launchCardId).then(listener);
        launchCardId = null;
      }
      return presses.subscribe(listener);
    },

    getReminders: () => reminders,
    getScriptedPermission: () => permission,
    getSettingsOpenCount: () => settingsOpenCount,
    pressReminder: presses.emit,
    setPermission(value) {
      permission = value;
    },
  };
}
