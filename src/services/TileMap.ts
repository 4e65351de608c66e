import type {StyleProp, ViewStyle} from 'react-native';

export interface TileMapProps {
  style?: StyleProp<ViewStyle>;
}
