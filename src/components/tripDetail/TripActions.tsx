import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '../../domain/trip';
import {useGoBack} from '../../hooks/useGoBack';
import {useAppDispatch} from '../../redux/hooks';
import {exportTrip} from '../../redux/thunks/gpxExportThunks';
import {deleteTrip} from '../../redux/thunks/tripDeletionThunks';
import type {ButtonProps} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Sheet} from '../common/Sheet';
import {RenameSheet} from './RenameSheet';

type SheetName = 'menu' | 'rename' | 'delete';

/** The header's buttons, and the sheets that they open. */
export function TripActions({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function confirmDeletion(): Promise<void> {
    closeSheet();
    if (await dispatch(deleteTrip(trip.id))) {
      goBack();
    }
  }

  const cancelAction: ButtonProps = {
    label: t('common.cancel'),
    variant: 'plain',
    onPress: closeSheet,
  };
  return (
    <>
      <IconButton
        label={t('tripDetail.export')}
        icon={Share}
        onPress={() => dispatch(exportTrip(trip.id))}
      />
      <IconButton
        label={t('tripDetail.menu')}
        icon={Ellipsis}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet
        isVisible={openSheet === 'menu'}
        onDismiss={closeSheet}
        title={trip.name}
        actions={[
          {
            label: t('tripDetail.rename.action'),
            icon: Pencil,
            variant: 'secondary',
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('tripDetail.delete.action'),
            icon: Trash2,
            variant: 'secondary',
            onPress: () => setOpenSheet('delete'),
          },
          cancelAction,
        ]}
      />
      <RenameSheet
        trip={trip}
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={openSheet === 'delete'}
        onDismiss={closeSheet}
        title={t('tripDetail.delete.title')}
        description={t('tripDetail.delete.description', {name: trip.name})}
        actions={[
          {
            label: t('tripDetail.delete.confirm'),
            variant: 'destructive',
            onPress: confirmDeletion,
          },
          cancelAction,
        ]}
      />
    </>
  );
}
