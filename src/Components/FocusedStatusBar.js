import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Sets the status bar style while its screen is the focused one. */
function FocusedStatusBar({ isOnLightBackground }) {
  return useIsFocused() ? (
    <StatusBar
      barStyle={isOnLightBackground ? 'dark-content' : 'light-content'}
    />
  ) : null;
}

export default FocusedStatusBar;
