import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import licenses from 'assets/licenses.json';
import {CaptionedTitle} from 'components/CaptionedTitle';
import {Icon} from 'components/Icon';
import {Panel} from 'components/Panel';
import {SettingsRow} from 'components/SettingsRow';
import {Text} from 'components/Text';

import {styles} from './styles';

export function LicensePanel(): ReactElement {
  const {t} = useTranslation();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  return (
    <Panel isPadded={false}>
      <Text role="heading" variant="sectionTitle" style={styles.licensesTitle}>
        {t('about.licenses')}
      </Text>
      {licenses.map((license, index) => {
        const isExpanded = license.id === expandedId;
        return (
          <Fragment key={license.id}>
            <SettingsRow
              aria-expanded={isExpanded}
              hasTopDivider={index > 0}
              icon="license"
              title={license.name}
              trailing={
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  color="contentTertiary"
                />
              }
              onPress={() => setExpandedId(isExpanded ? null : license.id)}
            />
            {isExpanded && <LicenseDetails {...license} />}
          </Fragment>
        );
      })}
    </Panel>
  );
}

function LicenseDetails({
  components,
  paragraphs,
}: (typeof licenses)[number]): ReactElement {
  return (
    <View style={styles.licenseDetails}>
      {components.map(({name, copyright}) => (
        <CaptionedTitle key={name} title={name} caption={copyright} />
      ))}
      {paragraphs.map(paragraph => (
        <Text key={paragraph} variant="captionText" color="contentSecondary">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
