import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {TripList} from '../../domain/tripList';
import {useSyncRefreshControl} from '../../hooks/useSyncRefreshControl';
import {IconIllustration} from '../common/IconIllustration';
import {MessageView} from '../common/MessageView';
import {EmptyTripsIllustration} from './EmptyTripsIllustration';

interface TripListMessageProps {
  /** A list without trips, or null when loading failed. */
  list: TripList | null;
  onRetry: () => void;
  onClearSearch: () => void;
}

/** Says why there is no row, and what to do next. */
export function TripListMessage({
  list,
  onRetry,
  onClearSearch,
}: TripListMessageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();

  function renderMessage(): ReactElement {
    if (!list) {
      return (
        <MessageView
          illustration={<IconIllustration icon={TriangleAlert} />}
          title={t('trips.loadFailed')}
          description={t('trips.loadFailedDescription')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      );
    }
    if (list.totals.tripCount === 0) {
      return (
        <MessageView
          illustration={<EmptyTripsIllustration />}
          title={t('trips.empty')}
          action={{
            label: t('trips.goToSpeed'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Speed'}),
          }}
        />
      );
    }
    // The wrapper does not grow, so this message stays at the top, clear of the keyboard.
    return (
      <View>
        <MessageView
          illustration={<IconIllustration icon={SearchX} />}
          title={t('trips.noMatch')}
          description={t('trips.noMatchDescription', {
            searchText: list.searchText,
          })}
          action={{
            label: t('trips.showAll'),
            variant: 'secondary',
            onPress: onClearSearch,
          }}
        />
      </View>
    );
  }

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {renderMessage()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: 48},
});
