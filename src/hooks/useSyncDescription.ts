import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../redux/hooks';
import {selectSync} from '../redux/slices/syncSlice';
import {useFormatter} from './useFormatter';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useServices} from './useServices';
import {useSetting} from './useSetting';

function useLastSyncText(): string {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {formatFullDate, formatTime} = useFormatter();
  const [lastSyncAt] = useSetting('lastSyncAt');
  // The tab stays mounted past midnight, so "today" is evaluated again whenever it appears.
  useIsScreenVisible('Settings');

  if (lastSyncAt === null) {
    return t('sync.neverSynced');
  }
  const formatLocalDate = (timeMs: number): string =>
    formatFullDate(timeMs, clock.getUtcOffsetMinutes(timeMs));
  const syncTimeMs = Date.parse(lastSyncAt);
  const date = formatLocalDate(syncTimeMs);
  const time = formatTime(syncTimeMs, clock.getUtcOffsetMinutes(syncTimeMs));
  return date === formatLocalDate(clock.getTimeMs())
    ? t('sync.lastSyncedToday', {time})
    : t('sync.lastSyncedOn', {date, time});
}

/** Returns the status line of the sync switch. */
export function useSyncDescription(): string {
  const {t} = useTranslation();
  const {syncStore} = useServices();
  const {formatNumber} = useFormatter();
  const {isRunning, progress} = useAppSelector(selectSync);
  const [isEnabled] = useSetting('syncEnabled');
  const lastSyncText = useLastSyncText();

  if (!syncStore.isSupported()) {
    return t('sync.unavailable');
  }
  if (!isEnabled) {
    return t('sync.off');
  }
  if (progress) {
    return t(`sync.${progress.direction}`, {
      current: formatNumber(progress.completedCount + 1, 0),
      total: formatNumber(progress.totalCount, 0),
    });
  }
  return isRunning ? t('sync.running') : lastSyncText;
}
