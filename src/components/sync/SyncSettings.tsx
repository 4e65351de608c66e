import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {useSyncDescription} from '../../hooks/useSyncDescription';
import {useAppSelector} from '../../redux/hooks';
import {selectSyncNotice} from '../../redux/selectors/selectSyncNotice';
import {selectSync} from '../../redux/slices/syncSlice';
import {ProgressBar} from '../common/ProgressBar';
import {SwitchRow} from '../settings/SwitchRow';
import {SyncNotice} from './SyncNotice';

/** The sync rows of a `SettingsSection`. */
export function SyncSettings(): ReactElement {
  const {t} = useTranslation();
  const isSupported = useServices().syncStore.isSupported();
  const [isEnabled, setIsEnabled] = useSetting('syncEnabled');
  const {progress, isSignedOut} = useAppSelector(selectSync);
  const notice = useAppSelector(selectSyncNotice);
  const description = useSyncDescription();

  return (
    <>
      <SwitchRow
        title={t('sync.title')}
        description={description}
        isOn={isSupported && isEnabled}
        // Sync that is on resumes at the next sign-in, so turning it off must stay possible.
        isDisabled={!isSupported || (isSignedOut && !isEnabled)}
        onChange={setIsEnabled}
      />
      {isEnabled && progress && progress.totalCount > 1 && (
        <View style={styles.progress}>
          <ProgressBar
            percent={(100 * progress.completedCount) / progress.totalCount}
          />
        </View>
      )}
      {isSupported && notice && <SyncNotice kind={notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {paddingBottom: 16},
});
