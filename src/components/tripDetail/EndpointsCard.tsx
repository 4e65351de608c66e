import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCoordinates} from '../../domain/format/formatCoordinates';
import {getRouteCoordinates, type Route} from '../../domain/route/route';
import type {Trip} from '../../domain/trip';
import {useSetting} from '../../hooks/useSetting';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';

interface EndpointsCardProps {
  trip: Trip;
  route: Route;
}

/** Where the trip started and ended. Coordinates stand in for a missing address. */
export function EndpointsCard({trip, route}: EndpointsCardProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [coordFormat] = useSetting('coordFormat');

  function renderRow(
    endpoint: 'start' | 'end',
    sampleIndex: number,
    icon: ReactElement,
  ): ReactElement {
    const location =
      trip[`${endpoint}Address`] ||
      formatCoordinates(getRouteCoordinates(route, sampleIndex), coordFormat);
    return (
      <View
        accessible
        role="group"
        aria-label={t(`tripDetail.endpoints.${endpoint}`, {location})}
        style={styles.row}>
        {icon}
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.text}>
          {location}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {renderRow('start', 0, <CircleDot size={18} color={colors.success} />)}
      <View style={styles.divider}>
        <Divider />
      </View>
      {renderRow(
        'end',
        route.xs.length - 1,
        <Flag size={18} color={colors.text} />,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 4},
  row: {
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: {flex: 1},
  divider: {paddingLeft: 28},
});
