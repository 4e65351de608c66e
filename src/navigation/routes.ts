import type {NavigatorScreenParams} from '@react-navigation/native';
import type {TabName} from '../domain/screenName';

export type TabRoutes = Record<TabName, undefined>;

export type RootRoutes = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  TripDetail: {tripId: string};
  HeadUpDisplay: undefined;
  Language: undefined;
  Permissions: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
