import { useState } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEADER_MAX_FONT_SCALE = 1.3;

/** Keeps a Text within the fixed height of the header or a bar under it. */
export const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };

/**
 * `variant` is `icon`, `circle`, `pill` (icon and label) or `primary` (label on white). The last
 * two shrink to their icon when the label makes them wider than `maxWidth`.
 */
export function HeaderAction({
  icon,
  label,
  variant = 'icon',
  maxWidth,
  isLoading = false,
  isDisabled = false,
  ...props
}) {
  const styles = useStyles();
  const [labelledWidth, setLabelledWidth] = useState(0);
  const hasLabel = ['pill', 'primary'].includes(variant);
  const isLabelShown = hasLabel && labelledWidth <= maxWidth;
  const isIconShown = !isLoading && (variant !== 'primary' || !isLabelShown);
  const color = variant === 'primary' ? 'brand' : 'onHeader';

  function measureWidth({ nativeEvent }) {
    setLabelledWidth(width => Math.max(width, nativeEvent.layout.width));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onLayout={hasLabel ? measureWidth : undefined}
      style={[styles.action, styles[variant], isLabelShown && styles.labelled]}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {isIconShown && <Icon name={icon} color={color} size={variant === 'icon' ? 24 : 20} />}
      {isLabelShown && !isLoading && (
        <Text
          variant="secondary"
          weight="semiBold"
          color={color}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  action: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.round,
  },
  labelled: { paddingHorizontal: 14 },
  circle: { backgroundColor: colors.headerControl },
  pill: { backgroundColor: colors.headerControl },
  primary: { backgroundColor: colors.white },
}));
