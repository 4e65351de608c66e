import Download from 'lucide-react-native/icons/download';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../redux/hooks';
import {pickGpxFiles} from '../../redux/thunks/gpxImportThunks';
import {useColors} from '../../theme/useColors';
import {Chip} from '../common/Chip';

export function ImportChip(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  return (
    <Chip
      text={t('gpx.import.action')}
      label={t('gpx.import.actionLabel')}
      leading={<Download size={16} color={colors.onDark} />}
      onPress={() => dispatch(pickGpxFiles())}
    />
  );
}
