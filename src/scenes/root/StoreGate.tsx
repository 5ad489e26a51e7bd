import {useState, type ReactElement} from 'react';
import {Provider} from 'react-redux';

import {
  selectSettings,
  useAppSelector,
  useAppStoreLoader,
  useEntitlementRefresh,
} from 'data';
import {SceneNavigator} from 'scenes';
import {useServices} from 'services/ServicesContext';

import {ErrorBoundary} from './ErrorBoundary';
import {SaveErrorNotice} from './SaveErrorNotice';
import {StorageErrorScreen} from './StorageErrorScreen';
import {UiProviders} from './UiProviders';

/** Renders the scenes once the stored data has loaded, and an error screen if it cannot be read. */
export function StoreGate(): ReactElement | null {
  const loader = useAppStoreLoader(useServices());
  switch (loader.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <UiProviders languageSetting="system">
          <StorageErrorScreen
            cause={loader.cause}
            onRetry={loader.retry}
            onResetSettings={loader.resetSettings}
          />
        </UiProviders>
      );
    case 'ready':
      return (
        <Provider store={loader.store}>
          <LoadedApp />
        </Provider>
      );
  }
}

function LoadedApp(): ReactElement {
  const language = useAppSelector(state => selectSettings(state).language);
  const [hadRenderError, setHadRenderError] = useState(false);
  useEntitlementRefresh();
  return (
    <UiProviders languageSetting={language}>
      <ErrorBoundary onReset={() => setHadRenderError(true)}>
        <SceneNavigator shouldRestoreAnalysis={!hadRenderError} />
      </ErrorBoundary>
      <SaveErrorNotice />
    </UiProviders>
  );
}
