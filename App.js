import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import DisplayProvider from './src/Components/DisplayProvider';
import ErrorBoundary from './src/Components/ErrorBoundary';
import { useAppStore } from './src/Hooks/useAppStore';
import { DependenciesContext } from './src/Hooks/useDependencies';
import { useSettings } from './src/Hooks/useSettings';
import RootNavigator from './src/Navigations/RootNavigator';
import RecoveryScreen from './src/Screens/Recovery/RecoveryScreen';

function LoadedApp() {
  const { settings } = useSettings();
  return (
    <DisplayProvider
      appearance={settings.appearance}
      language={settings.language}
      hideIps={settings.hideIps}
    >
      <ErrorBoundary
        renderFallback={retry => (
          <RecoveryScreen cause="render_failed" onRetry={retry} />
        )}
      >
        <RootNavigator />
      </ErrorBoundary>
    </DisplayProvider>
  );
}

function App({ dependencies }) {
  const { SafeAreaProvider } = dependencies;
  const { status, store, retry } = useAppStore(dependencies);

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          {status === 'ready' ? (
            <Provider store={store}>
              <LoadedApp />
            </Provider>
          ) : (
            <DisplayProvider>
              {status !== 'loading' && (
                <RecoveryScreen cause={status} onRetry={retry} />
              )}
            </DisplayProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
