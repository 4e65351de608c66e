import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {
  useEffect,
  useId,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsSettled} from '../../hooks/useIsSettled';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {DoubleTapShield} from './DoubleTapShield';
import {SheetBackground} from './SheetBackground';
import {SheetGrabber} from './SheetGrabber';

// Shorter than the delay of `useIsSettled`, after which a hidden sheet unmounts.
const ANIMATION_CONFIG = {duration: 250};

interface SheetProps {
  isVisible: boolean;
  /**
   * Called when the user swipes the sheet away or taps outside it; it must hide the sheet.
   * Without it, only `actions` close the sheet.
   */
  onDismiss?: () => void;
  title: string;
  description?: string;
  children?: ReactNode;
  actions?: ButtonProps[];
}

function renderBackdrop(
  props: BottomSheetBackdropProps,
  pressBehavior: 'close' | 'none' = 'close',
): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={pressBehavior}
      accessible={false}
    />
  );
}

function renderStaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return renderBackdrop(props, 'none');
}

/** A modal bottom sheet for confirmations, notices and short forms. */
export function Sheet(props: SheetProps): ReactElement | null {
  const {isVisible, onDismiss} = props;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isSettled = useIsSettled(isVisible);
  // The portal host renders its nodes as an array, so without a key two sheets would share state.
  const portalKey = useId();
  useAnnouncement(isVisible && isSettled ? props.title : null);

  // bottom-sheet reports a close through the callback that it had when the animation began.
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = isVisible ? onDismiss : undefined;
  });

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      sheetRef.current?.snapToIndex(0);
    } else {
      sheetRef.current?.close();
    }
  }, [isVisible]);

  // The sheet keeps its last content while it slides out.
  const shownPropsRef = useRef<SheetProps | null>(null);
  if (isVisible || isSettled) {
    shownPropsRef.current = isVisible ? props : null;
  }
  if (!shownPropsRef.current) {
    return null;
  }
  const {title, description, children, actions} = shownPropsRef.current;

  return (
    <Portal>
      <View
        key={portalKey}
        role="dialog"
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          topInset={insets.top}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={onDismiss !== undefined}
          keyboardBlurBehavior="restore"
          backdropComponent={onDismiss ? renderBackdrop : renderStaticBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetGrabber}
          onClose={() => onDismissRef.current?.()}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, {paddingBottom: insets.bottom + 16}]}>
              <View style={styles.text}>
                <AppText variant="subtitle" role="heading">
                  {title}
                </AppText>
                {description !== undefined && (
                  <AppText color="textMuted">{description}</AppText>
                )}
              </View>
              {children}
              {actions?.map(action => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <DoubleTapShield mode={isVisible} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, gap: 10},
  text: {gap: 6, paddingBottom: 8},
});
