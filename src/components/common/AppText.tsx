import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {
  FONT_LINE_HEIGHT,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '../../theme/typography';
import {useColors} from '../../theme/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color], textAlign: align},
        style,
        textProps.adjustsFontSizeToFit && FONT_LINE_HEIGHT,
      ]}
      {...textProps}
    />
  );
}
