import Navigation2 from 'lucide-react-native/icons/navigation-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {HeadingStore} from '../../hooks/useHeading';
import {useSetting} from '../../hooks/useSetting';
import {useColors} from '../../theme/useColors';
import {Chip} from '../common/Chip';
import {useAppliedNorthRef} from './useAppliedNorthRef';

export function NorthBadge({
  headingStore,
}: {
  headingStore: HeadingStore;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [northRef, setNorthRef] = useSetting('northRef');
  const appliedNorthRef = useAppliedNorthRef(headingStore);
  const reference = t(`compass.north.${appliedNorthRef}`);
  return (
    <Chip
      text={reference}
      label={t('compass.north.change', {reference})}
      leading={
        appliedNorthRef === northRef ? (
          <Navigation2 size={16} color={colors.onDark} />
        ) : (
          <TriangleAlert size={16} color={colors.marker} />
        )
      }
      onPress={() => setNorthRef(northRef === 'true' ? 'magnetic' : 'true')}
    />
  );
}
