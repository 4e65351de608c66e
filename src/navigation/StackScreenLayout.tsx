import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {DoubleTapShield} from '../components/common/DoubleTapShield';
import {ToastLayout} from './ToastLayout';

interface StackScreenLayoutProps {
  /** Each tab shows the toasts itself, above the tab bar. */
  hasTabBar: boolean;
  children: ReactNode;
}

export function StackScreenLayout({
  hasTabBar,
  children,
}: StackScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {hasTabBar ? (
        children
      ) : (
        <ToastLayout hasTabBar={false}>{children}</ToastLayout>
      )}
      <DoubleTapShield mode={isFocused} />
    </>
  );
}
