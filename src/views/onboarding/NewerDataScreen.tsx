import { Page, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { ClearAllData } from '../settings/ClearAllData';

export function NewerDataScreen() {
  const { t } = useFormat();
  return (
    <Screen title={t('storage.newerTitle')} place="first">
      <Page>
        <Text>{t('storage.newer')}</Text>
        <ClearAllData />
      </Page>
    </Screen>
  );
}
