import { Header, Screen } from '../../components';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { makeStyles } from '../../theme/makeStyles';

/** A black screen for media, in either colour scheme. Other props are the Header's. */
export function DarkScreen({ footer, children, ...headerProps }) {
  const styles = useStyles();
  return (
    <AppThemeProvider isAlwaysDark>
      <Screen
        background="black"
        isScrollable={false}
        header={<Header variant="close" style={styles.header} {...headerProps} />}
        footer={footer}
      >
        {children}
      </Screen>
    </AppThemeProvider>
  );
}

const useStyles = makeStyles(({ colors }) => ({ header: { backgroundColor: colors.black } }));
