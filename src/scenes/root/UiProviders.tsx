import {useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';

import {SnackbarProvider} from 'components/Snackbar';
import {createI18n, useDeviceLanguage, type LanguageSetting} from 'i18n';
import {paperTheme} from 'theme/libraryThemes';

interface Props {
  languageSetting: LanguageSetting;
  children: ReactNode;
}

export function UiProviders({languageSetting, children}: Props): ReactElement {
  const deviceLanguage = useDeviceLanguage();
  const language =
    languageSetting === 'system' ? deviceLanguage : languageSetting;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={paperTheme}>
        <SnackbarProvider>{children}</SnackbarProvider>
      </PaperProvider>
    </I18nextProvider>
  );
}
