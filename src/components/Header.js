import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../hooks/useTranslation';
import { makeStyles } from '../theme/makeStyles';
import { HeaderAction, SINGLE_LINE_PROPS } from './HeaderAction';
import { Text } from './Text';

// The title's minimum width plus the bar's padding, and an icon action plus its gap.
const RESERVED_TITLE_WIDTH = 165;
const RESERVED_ROOT_TITLE_WIDTH = 140;
const ICON_ACTION_WIDTH = 50;

/**
 * `variant` is `back`, `close` (full-screen editors) or `root` (large title, no back button).
 * `actions` holds the props of each HeaderAction; falsy entries are skipped.
 */
export function Header({ title, subtitle, variant = 'back', onBack, actions = [], style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const isRoot = variant === 'root';
  const shownActions = actions.filter(Boolean);
  const otherControlCount = isRoot ? shownActions.length - 1 : shownActions.length;
  const titleWidth = isRoot ? RESERVED_ROOT_TITLE_WIDTH : RESERVED_TITLE_WIDTH;
  const maxActionWidth = width - titleWidth - otherControlCount * ICON_ACTION_WIDTH;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  const subtitleText = Boolean(subtitle) && (
    <Text
      variant="caption"
      color="onHeaderSecondary"
      style={isRoot && styles.overline}
      {...SINGLE_LINE_PROPS}
    >
      {subtitle}
    </Text>
  );

  return (
    <View style={[styles.header, safeArea, style]}>
      {isRoot && subtitleText}
      <View style={styles.bar}>
        {!isRoot && (
          <HeaderAction
            icon={variant === 'close' ? 'close' : 'chevron-back'}
            label={t(variant)}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isRoot ? 'heading' : 'header'}
            color="onHeader"
            adjustsFontSizeToFit={isRoot}
            style={isRoot && styles.rootTitle}
            {...SINGLE_LINE_PROPS}
          >
            {title}
          </Text>
          {!isRoot && subtitleText}
        </View>
        {shownActions.map(action => (
          <HeaderAction key={action.label} maxWidth={maxActionWidth} {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: { backgroundColor: colors.header },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  titles: { flex: 1 },
  overline: { marginBottom: -spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  rootTitle: { paddingLeft: spacing.md, fontSize: 24, lineHeight: 30 },
}));
