import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetting} from '../../hooks/useSetting';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsLiveActivityAllowed} from '../../redux/slices/deviceSlice';
import {openSystemSettings} from '../../redux/thunks/deviceThunks';
import {LinkRow} from './LinkRow';
import {SwitchRow} from './SwitchRow';

export function LockScreenSetting(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isAllowed = useAppSelector(selectIsLiveActivityAllowed);
  const [isEnabled, setIsEnabled] = useSetting('liveActivity');
  return (
    <>
      <SwitchRow
        title={t('settings.lockScreen')}
        description={isAllowed ? undefined : t('settings.lockScreenDisabled')}
        isOn={isAllowed && isEnabled}
        isDisabled={!isAllowed}
        onChange={setIsEnabled}
      />
      {!isAllowed && (
        <LinkRow
          title={t('common.openSettings')}
          onPress={() => dispatch(openSystemSettings())}
        />
      )}
    </>
  );
}
