import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAppState } from '../../hooks/useAppState';
import { useFormat } from '../../hooks/useFormat';
import { acknowledgePilotDamage } from '../../store/pilot';

/** Stands on whichever screen the app opens on, until the pilot has read it. */
export function DamageReport() {
  const { t } = useFormat();
  const isDamaged = useAppState(state => state.pilotTrouble === 'damaged');
  return (
    isDamaged && (
      <Banner message={t('storage.pilotDamaged')}>
        <Button label={t('action.understood')} onPress={acknowledgePilotDamage} />
      </Banner>
    )
  );
}
