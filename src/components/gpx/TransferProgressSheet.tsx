import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectRunningTransfer,
  transferCancelRequested,
} from '../../redux/slices/gpxTransferSlice';
import {Sheet} from '../common/Sheet';
import {TransferProgress} from './TransferProgress';

// A transfer that ends sooner would only flash the sheet.
const APPEARANCE_DELAY_MS = 250;

export function TransferProgressSheet(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const transfer = useAppSelector(selectRunningTransfer);
  const isInProgress = transfer !== null;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isInProgress) {
      return;
    }
    const timeoutId = setTimeout(
      () => setHasDelayElapsed(true),
      APPEARANCE_DELAY_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      setHasDelayElapsed(false);
    };
  }, [isInProgress]);

  if (!isInProgress || !hasDelayElapsed) {
    return <Sheet isVisible={false} title="" />;
  }
  return (
    <Sheet
      isVisible
      title={t(
        transfer.status === 'importing'
          ? 'gpx.import.progress'
          : 'gpx.export.progress',
      )}
      actions={[
        {
          label: t('common.cancel'),
          onPress: () => dispatch(transferCancelRequested()),
          variant: 'secondary',
          isDisabled: transfer.isCancelRequested,
        },
      ]}>
      <TransferProgress
        fileName={transfer.fileName}
        percent={transfer.percent}
      />
    </Sheet>
  );
}
