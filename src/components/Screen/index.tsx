import type {ReactElement, ReactNode} from 'react';
import {
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GradientFill} from 'components/GradientFill';
import {colors, layout, spacing} from 'theme';

import {styles} from './styles';

const EDGE_FADE_STOPS = [
  {offset: 0.2, color: colors.screenBackground},
  {offset: 1, color: colors.screenBackground, opacity: 0},
];

interface Props {
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Pass false when `children` contains its own list. */
  isScrollable?: boolean;
  /** Fades content out where it scrolls under the header and the footer. */
  hasEdgeFades?: boolean;
  /** The content's bottom padding equals it, so the last item can scroll clear. */
  bottomFadeHeight?: number;
  /** Pass false to draw the content under the status bar. */
  hasTopInset?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasEdgeFades = isScrollable,
  bottomFadeHeight = spacing.medium,
  hasTopInset = true,
  contentStyle,
  children,
  onScroll,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: Math.max(insets.bottom, spacing.small),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[layout.screen, safeAreaStyle]}>
      {header && <View style={styles.header}>{header}</View>}
      <View style={layout.fill}>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            scrollEventThrottle={16}
            onScroll={onScroll}
            contentContainerStyle={[
              styles.content,
              {paddingBottom: bottomFadeHeight},
              contentStyle,
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, layout.fill, contentStyle]}>
            {children}
          </View>
        )}
        {hasEdgeFades && header && (
          <GradientFill
            direction="down"
            stops={EDGE_FADE_STOPS}
            style={styles.topFade}
          />
        )}
        {hasEdgeFades && (
          <View style={[styles.bottomFade, {height: bottomFadeHeight}]}>
            <GradientFill direction="up" stops={EDGE_FADE_STOPS} />
          </View>
        )}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
