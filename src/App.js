import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppProviders } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesProvider } from './services/ServicesContext';
import { createAppStore } from './store/createAppStore';
import { startApp } from './store/startApp';

export default function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const stopApp = store.dispatch(startApp());
    return () => {
      stopApp();
    };
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <Provider store={store}>
            <AppProviders>
              <RootNavigator />
            </AppProviders>
          </Provider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
