import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {useColors} from '../../theme/useColors';

export const MARKER_SIZE = 38;

export type MarkerKind = 'start' | 'end' | 'cursor';

const MARKER_COLORS: Record<MarkerKind, ColorName> = {
  start: 'success',
  end: 'text',
  cursor: 'accent',
};

/** The end is a square that fits inside the start's disc, so both show on a round trip. */
export function MarkerIcon({kind}: {kind: MarkerKind}): ReactElement {
  const colors = useColors();
  const backgroundColor = colors[MARKER_COLORS[kind]];
  return (
    <View
      testID={`${kind}-marker`}
      collapsable={false}
      style={styles.container}>
      {kind === 'cursor' && <View style={[styles.halo, {backgroundColor}]} />}
      <View
        style={[
          kind === 'end' ? styles.square : styles.disc,
          {backgroundColor, borderColor: colors.surface},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: MARKER_SIZE / 2,
    opacity: 0.25,
  },
  disc: {width: 22, height: 22, borderRadius: 11, borderWidth: 3},
  square: {width: 14, height: 14, borderRadius: 4, borderWidth: 2},
});
