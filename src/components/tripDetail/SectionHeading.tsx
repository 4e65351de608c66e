import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {AppText} from '../common/AppText';

interface SectionHeadingProps {
  title: string;
  detail: string;
  detailColor?: ColorName;
}

export function SectionHeading({
  title,
  detail,
  detailColor = 'textMuted',
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="headline" role="heading" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color={detailColor}
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  detail: {flex: 1},
});
