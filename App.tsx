import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {StoreGate} from 'scenes/root/StoreGate';
import type {Services} from 'services';
import {ServicesContext} from 'services/ServicesContext';
import {layout} from 'theme';

interface Props {
  services: Services;
}

export function App({services}: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={layout.screen}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <StoreGate />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
