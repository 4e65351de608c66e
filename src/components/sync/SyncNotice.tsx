import type {LucideIcon} from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import type {SyncNoticeKind} from '../../redux/selectors/selectSyncNotice';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import {selectSync} from '../../redux/slices/syncSlice';
import {syncNow} from '../../redux/thunks/syncThunks';
import {useColors} from '../../theme/useColors';
import {Button} from '../common/Button';
import {WarningHint} from '../common/WarningHint';

const ICONS: Record<SyncNoticeKind, LucideIcon> = {
  offline: WifiOff,
  signedOut: UserRoundX,
  storageFull: CloudAlert,
  failed: CloudAlert,
  accountChanged: UsersRound,
  dataDeleted: CloudOff,
  needsAppUpdate: CircleArrowUp,
};

export function SyncNotice({kind}: {kind: SyncNoticeKind}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const {isRunning, isThrottled} = useAppSelector(selectSync);
  const Icon = ICONS[kind];
  return (
    <View style={styles.notice}>
      <WarningHint
        leading={<Icon size={22} color={colors.warning} />}
        text={t(`sync.notice.${kind}`)}
      />
      {(kind === 'accountChanged' || kind === 'dataDeleted') && (
        <Button
          variant="secondary"
          label={t(`sync.restart.${kind}`)}
          onPress={() => dispatch(settingsChanged({syncEnabled: true}))}
        />
      )}
      {(kind === 'failed' || kind === 'storageFull') && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          isDisabled={isRunning || isThrottled}
          onPress={() => dispatch(syncNow())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: 8, paddingBottom: 16},
});
