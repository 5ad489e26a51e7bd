import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {Icon} from 'components/Icon';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {FREE_ANALYSIS_LIMIT} from 'features/subscription';
import type {SceneProps} from 'scenes/routes';
import {layout} from 'theme';

import {styles} from './styles';

const SECTIONS_BY_PAGE = {
  terms: [
    {id: 'scope', icon: 'target'},
    {id: 'plans', icon: 'star-outline'},
    {id: 'renewal', icon: 'autorenew'},
    {id: 'cancellation', icon: 'calendar-remove-outline'},
    {id: 'responsibility', icon: 'account-check-outline'},
  ],
  privacy: [
    {id: 'clips', icon: 'cellphone-lock'},
    {id: 'tracking', icon: 'account-off-outline'},
    {id: 'permissions', icon: 'camera-outline'},
    {id: 'purchases', icon: 'credit-card-outline'},
    {id: 'deletion', icon: 'trash-can-outline'},
  ],
} as const;

export function LegalScene({route}: SceneProps<'Legal'>): ReactElement {
  const {t} = useTranslation();
  const {page} = route.params;
  return (
    <Screen header={<HeaderBar title={t(`legal.${page}.title`)} />}>
      {SECTIONS_BY_PAGE[page].map(({id, icon}) => (
        <Panel key={id} style={styles.section}>
          <View style={layout.row}>
            <Icon name={icon} color="accentText" />
            <Text role="heading" variant="rowTitle" style={layout.fill}>
              {t(`legal.section.${id}.heading`)}
            </Text>
          </View>
          <Text color="contentSecondary">
            {t(`legal.section.${id}.body`, {limit: FREE_ANALYSIS_LIMIT})}
          </Text>
        </Panel>
      ))}
    </Screen>
  );
}
