import {PortalProvider} from '@gorhom/portal';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useMemo, type ReactElement} from 'react';
import {GpxTransferSheet} from '../components/gpx/GpxTransferSheet';
import {RecorderNoticeSheet} from '../components/recording/RecorderNoticeSheet';
import type {ScreenName} from '../domain/screenName';
import {useToastExpiry} from '../hooks/useToastExpiry';
import {useAppDispatch} from '../redux/hooks';
import {screenFocused} from '../redux/slices/interfaceSlice';
import {useColors} from '../theme/useColors';
import {RootNavigator} from './RootNavigator';

export function NavigationRoot(): ReactElement {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef();
  const {background} = useColors();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  useToastExpiry();

  // After a render error no screen is mounted, so none needs a sensor.
  useEffect(
    () => () => {
      dispatch(screenFocused(null));
    },
    [dispatch],
  );

  function reportFocusedScreen(): void {
    dispatch(
      screenFocused(navigationRef.getCurrentRoute()?.name as ScreenName),
    );
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={reportFocusedScreen}
      onStateChange={reportFocusedScreen}>
      <PortalProvider>
        <RootNavigator />
        <GpxTransferSheet />
        <RecorderNoticeSheet />
      </PortalProvider>
    </NavigationContainer>
  );
}
