import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';

export const MARKER_SIZE = 44;

export type MarkerKind = 'start' | 'end' | 'cursor';

const MARKER_COLORS: Record<MarkerKind, ColorName> = {
  start: 'success',
  end: 'text',
  cursor: 'accent',
};

/**
 * The end has a flag, which stays visible when the start covers its disc. Icons are plain views,
 * which are complete when the tile map takes its one snapshot of them.
 */
export function MarkerIcon({kind}: {kind: MarkerKind}): ReactElement {
  const colors = useColors();
  const fillStyle = {backgroundColor: colors[MARKER_COLORS[kind]]};
  return (
    <View
      testID={`${kind}-marker`}
      collapsable={false}
      style={styles.container}>
      {kind === 'cursor' && <View style={[styles.halo, fillStyle]} />}
      <View style={[styles.ring, {backgroundColor: colors.surface}]}>
        <View style={[styles.disc, fillStyle]} />
      </View>
      {kind === 'end' && (
        <View style={[styles.pole, fillStyle]}>
          <View style={[styles.flag, fillStyle]} />
        </View>
      )}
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
    position: 'absolute',
    inset: 4,
    borderRadius: PILL_RADIUS,
    opacity: 0.28,
  },
  ring: {padding: 3, borderRadius: PILL_RADIUS},
  disc: {width: 12, height: 12, borderRadius: PILL_RADIUS},
  pole: {position: 'absolute', top: 2, width: 2, height: MARKER_SIZE / 2},
  flag: {
    width: 12,
    height: 8,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
  },
});
