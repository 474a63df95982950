import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { CrashGuard } from '../components/CrashGuard';
import { Page, Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useFormat } from '../hooks/useFormat';

function CrashScreen({ retry }: { retry(): void }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  return (
    <Screen title={t('crash.title')} place="first">
      <Page>
        <Text>{t('crash.body')}</Text>
        <Button primary label={t('action.retry')} onPress={retry} />
        {navigation.canGoBack() && <Button label={t('action.back')} onPress={navigation.goBack} />}
      </Page>
    </Screen>
  );
}

const fallback = (retry: () => void) => <CrashScreen retry={retry} />;

/** A navigator's `screenLayout`: a crash takes down one screen, and leaves the tabs and the way back. */
export const guarded = ({ children }: { children: ReactElement }) => (
  <CrashGuard fallback={fallback}>{children}</CrashGuard>
);
