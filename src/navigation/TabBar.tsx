import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/common/AppText';
import {Touchable} from '../components/common/Touchable';
import {RecordingBanner} from '../components/recording/RecordingBanner';
import type {TabName} from '../domain/screenName';
import {useColors} from '../theme/useColors';

const TABS: {name: TabName; icon: LucideIcon}[] = [
  {name: 'Compass', icon: Compass},
  {name: 'Speed', icon: Gauge},
  {name: 'Level', icon: Crosshair},
  {name: 'Trips', icon: Route},
  {name: 'Settings', icon: Settings},
];

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: TabName): void {
    // Lists listen for this event, and scroll to the top on a second tap.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View
      style={{backgroundColor: colors.surface, paddingBottom: insets.bottom}}>
      <RecordingBanner onPress={() => selectTab('Speed')} />
      <View role="tablist" style={[styles.tabs, {borderColor: colors.border}]}>
        {TABS.map(({name, icon: Icon}) => {
          const label = t(`common.tabs.${name}`);
          const color = name === selectedName ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === selectedName}
              label={label}
              onPress={() => selectTab(name)}
              style={styles.tab}>
              <Icon size={24} color={colors[color]} />
              <AppText
                variant="footnote"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4},
  tab: {flex: 1, alignItems: 'center', paddingTop: 7, paddingBottom: 2, gap: 1},
});
