import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useGoBack} from '../../hooks/useGoBack';
import {HEADER_CURVE_DEPTH, SCREEN_MARGIN} from '../../theme/metrics';
import {ScreenHeader} from '../common/ScreenHeader';

interface PageLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** A page that opens from Settings: a header with a back button, above scrolling content. */
export function PageLayout({
  title,
  description,
  children,
}: PageLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <>
      <ScreenHeader
        isOverContent
        title={title}
        description={description}
        onBack={goBack}
      />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + SCREEN_MARGIN},
        ]}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: HEADER_CURVE_DEPTH + 12,
    gap: 12,
  },
});
