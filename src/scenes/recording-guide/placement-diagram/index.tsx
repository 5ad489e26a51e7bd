import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {Panel} from 'components/Panel';
import {STROKES, type Handedness, type StrokeId} from 'features/strokes';

import {CourtDrawing} from './CourtDrawing';
import {CourtLabels} from './CourtLabels';
import {styles} from './styles';

const SUMMARY_TOPICS = ['angle', 'distance', 'height'] as const;

interface Props {
  strokeId: StrokeId;
  handedness: Handedness;
}

/** Shows the court from above, with the phone on the side where the ball is hit. */
export function PlacementDiagram({strokeId, handedness}: Props): ReactElement {
  const {t} = useTranslation();
  const isBackhand = STROKES[strokeId].family === 'backhand_side';
  const isPhoneOnLeft = isBackhand !== (handedness === 'left');
  return (
    <Panel isPadded={false}>
      <View
        accessible
        role="img"
        aria-label={t(
          `guide.diagram.description.${isPhoneOnLeft ? 'left' : 'right'}`,
        )}
        style={styles.court}>
        <CourtDrawing isMirrored={isPhoneOnLeft} />
        <CourtLabels isMirrored={isPhoneOnLeft} />
      </View>
      <View style={styles.summary}>
        {SUMMARY_TOPICS.map((topic, index) => (
          <Fragment key={topic}>
            {index > 0 && <View style={styles.summaryDivider} />}
            <CaptionedTitle
              align="center"
              title={t(`guide.${topic}.title`)}
              caption={t(`guide.${topic}.caption`)}
              style={styles.summaryItem}
            />
          </Fragment>
        ))}
      </View>
    </Panel>
  );
}
