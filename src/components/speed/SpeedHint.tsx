import type {LucideIcon} from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../redux/hooks';
import type {SpeedHintName} from '../../redux/selectors/selectSpeedHint';
import {openSystemSettings} from '../../redux/thunks/deviceThunks';
import {useColors} from '../../theme/useColors';
import {WarningHint} from '../common/WarningHint';

const HINT_ICONS: Record<SpeedHintName, LucideIcon> = {
  writeFailing: HardDrive,
  preciseLocation: LocateOff,
  foregroundOnly: Lock,
};

export function SpeedHint({name}: {name: SpeedHintName}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const Icon = HINT_ICONS[name];
  return (
    <WarningHint
      leading={<Icon size={20} color={colors.warning} />}
      text={t(`speed.${name}Hint`)}
      onPress={
        name === 'writeFailing'
          ? undefined
          : () => dispatch(openSystemSettings())
      }
    />
  );
}
