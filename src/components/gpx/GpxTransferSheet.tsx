import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectHasExportFailed,
  transferResultDismissed,
} from '../../redux/slices/gpxTransferSlice';
import {Sheet} from '../common/Sheet';
import {ImportReportSheet} from './ImportReportSheet';
import {TransferProgressSheet} from './TransferProgressSheet';

/** Shows the progress and outcome of an import or export, on any screen. */
export function GpxTransferSheet(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasExportFailed = useAppSelector(selectHasExportFailed);

  function dismissFailure(): void {
    dispatch(transferResultDismissed());
  }

  return (
    <>
      <TransferProgressSheet />
      <ImportReportSheet />
      <Sheet
        isVisible={hasExportFailed}
        onDismiss={dismissFailure}
        title={t('gpx.export.failed')}
        description={t('gpx.export.failedDescription')}
        actions={[{label: t('common.close'), onPress: dismissFailure}]}
      />
    </>
  );
}
