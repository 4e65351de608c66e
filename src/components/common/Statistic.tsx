import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {Quantity} from '../../i18n/createFormatter';
import {FONT_LINE_HEIGHT} from '../../theme/typography';
import {AppText} from './AppText';

interface StatisticProps {
  label: string;
  quantity: Quantity;
  variant?: 'value' | 'subtitle';
  style?: StyleProp<ViewStyle>;
}

export function Statistic({
  label,
  quantity,
  variant = 'value',
  style,
}: StatisticProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${quantity.text}`}
      style={style}>
      <AppText
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={1.25}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {quantity.value}
        <AppText
          variant="captionStrong"
          style={FONT_LINE_HEIGHT}
          color="textMuted"
          maxFontSizeMultiplier={1.25}>
          {` ${quantity.unit}`}
        </AppText>
      </AppText>
    </View>
  );
}
