import {useEffect, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {ErrorBoundary} from '../components/common/ErrorBoundary';
import {useServices} from '../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectI18n} from '../redux/selectors/localeSelectors';
import {selectLaunchStatus} from '../redux/slices/interfaceSlice';
import {launchApp} from '../redux/thunks/launchApp';
import {FailureScreen} from '../screens/FailureScreen';
import {LaunchScreen} from '../screens/LaunchScreen';
import {NavigationRoot} from './NavigationRoot';

function renderUnexpectedError(retry: () => void): ReactElement {
  return <FailureScreen failure="unexpectedError" onRetry={retry} />;
}

/** Launches the app, and shows the navigation once settings and storage are ready. */
export function LaunchGate(): ReactElement {
  const dispatch = useAppDispatch();
  const {logError} = useServices();
  const i18n = useAppSelector(selectI18n);
  const launchStatus = useAppSelector(selectLaunchStatus);

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);

  if (launchStatus === 'loading') {
    return <LaunchScreen />;
  }
  return (
    <I18nextProvider i18n={i18n}>
      {launchStatus === 'ready' ? (
        <ErrorBoundary
          onError={error => logError('rendering failed', error)}
          renderFallback={renderUnexpectedError}>
          <NavigationRoot />
        </ErrorBoundary>
      ) : (
        <FailureScreen
          failure={launchStatus}
          onRetry={() => dispatch(launchApp())}
        />
      )}
    </I18nextProvider>
  );
}
