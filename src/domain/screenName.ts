export type TabName = 'Compass' | 'Speed' | 'Level' | 'Trips' | 'Settings';

export type ScreenName =
  | TabName
  | 'FirstLaunch'
  | 'TripDetail'
  | 'HeadUpDisplay'
  | 'Language'
  | 'Permissions'
  | 'Privacy'
  | 'Licenses';
