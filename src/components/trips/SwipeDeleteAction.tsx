import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RectButton} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {CARD_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

const BUTTON_WIDTH = 88;
const BUTTON_GAP = 8;
const FULL_SWIPE_DISTANCE = 180;

interface SwipeDeleteActionProps {
  /** The card's horizontal offset, negative while it is swiped. */
  translation: SharedValue<number>;
  isRevealed: boolean;
  /** Called when the swipe crosses the distance beyond which a release deletes. Must be memoized. */
  onFullSwipeChange: (isFullSwipe: boolean) => void;
  onPress: () => void;
}

/** The Delete button behind a card. It fills the space that the swipe uncovers. */
export function SwipeDeleteAction({
  translation,
  isRevealed,
  onFullSwipeChange,
  onPress,
}: SwipeDeleteActionProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const widthStyle = useAnimatedStyle(() => ({
    width: Math.max(0, -translation.value - BUTTON_GAP),
  }));
  useAnimatedReaction(
    () => translation.value < -FULL_SWIPE_DISTANCE,
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe !== (wasFullSwipe ?? false)) {
        scheduleOnRN(onFullSwipeChange, isFullSwipe);
      }
    },
  );

  return (
    <View aria-hidden={!isRevealed} style={styles.action}>
      <Animated.View
        style={[
          styles.background,
          {backgroundColor: colors.destructive},
          widthStyle,
        ]}>
        <RectButton
          accessible
          accessibilityRole="button"
          accessibilityLabel={t('trips.delete')}
          onAccessibilityTap={onPress}
          onPress={onPress}
          style={styles.button}>
          <View style={styles.content}>
            <Trash size={22} color={colors.onDark} />
            <AppText
              variant="captionStrong"
              color="onDark"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {t('trips.delete')}
            </AppText>
          </View>
        </RectButton>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {width: BUTTON_WIDTH + BUTTON_GAP},
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  button: {flex: 1},
  content: {
    flex: 1,
    width: BUTTON_WIDTH,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
