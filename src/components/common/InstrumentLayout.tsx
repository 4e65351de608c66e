import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../theme/metrics';
import {AppText} from './AppText';
import {CurvedBackground, type GradientName} from './CurvedBackground';

const CURVE_DEPTH = 44;
const CARD_OVERLAP = 68;

interface InstrumentLayoutProps {
  title: string;
  accessory?: ReactNode;
  /** Shown on the gradient, which takes all the height that the cards and the footer leave. */
  instrument: ReactNode;
  /** A second gradient that fades in while `isActive`. */
  highlight?: {gradient: GradientName; isActive: boolean};
  /** Shown over the gradient's lower edge. They scroll when large text leaves too little room. */
  cards?: ReactNode;
  /** Controls that never scroll. */
  footer?: ReactNode;
}

export function InstrumentLayout({
  title,
  accessory,
  instrument,
  highlight,
  cards,
  footer,
}: InstrumentLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const highlightOpacity = highlight?.isActive ? 1 : 0;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(highlightOpacity),
  }));
  const paddingBottom = cards ? CARD_OVERLAP + 12 : CURVE_DEPTH + 12;

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.header, {paddingTop: insets.top, paddingBottom}]}>
          <CurvedBackground curveDepth={CURVE_DEPTH} />
          {highlight && (
            <Animated.View
              testID="instrument-highlight"
              style={[StyleSheet.absoluteFill, highlightStyle]}>
              <CurvedBackground
                curveDepth={CURVE_DEPTH}
                gradient={highlight.gradient}
              />
            </Animated.View>
          )}
          <View style={styles.titleRow}>
            <AppText
              variant="title"
              color="onDark"
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.title}>
              {title}
            </AppText>
            {accessory}
          </View>
          {instrument}
        </View>
        {cards && <View style={styles.cards}>{cards}</View>}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  header: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN},
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  title: {flex: 1},
  cards: {
    // A single short card still reaches below the curve.
    minHeight: CARD_OVERLAP + 28,
    justifyContent: 'flex-end',
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 16,
    gap: 8,
  },
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16},
});
