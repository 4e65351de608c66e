import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

export interface SettingRowProps {
  title: string;
  description?: string;
  /** The control or value. It moves below the title when both do not fit on one line. */
  children?: ReactNode;
}

/** A row of a `SettingsSection`. It draws the divider above itself. */
export function SettingRow({
  title,
  description,
  children,
}: SettingRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, {borderColor: colors.border}]}>
      <View
        style={
          description === undefined ? styles.title : styles.titleAndDescription
        }>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 6,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  title: {maxWidth: '78%'},
  titleAndDescription: {flexGrow: 1, flexBasis: '50%', paddingVertical: 4},
});
