import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormText } from '../../components/FormFields';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { isTimeZone, localClock } from '../../utils/flying/localTime';
import type { Airfield } from '../../utils/flying/model';
import { typedPosition, type AirfieldValues } from '../../utils/forms/airfieldForm';
import { likelyTimeZone } from '../../utils/forms/typedTimeZone';

export function PositionFields({ before }: { before?: Airfield }) {
  const format = useFormat();
  const { t } = format;
  const nowMs = useNow();
  const { getValues, setValue, formState } = useFormContext<AirfieldValues>();
  const timeZone = useWatch<AirfieldValues, 'timeZone'>({ name: 'timeZone' });
  const isZoneTyped = useRef(false);

  function followPosition() {
    const position = typedPosition(format, getValues('lat'), getValues('lon'));
    if (position && !isZoneTyped.current) {
      setValue('timeZone', likelyTimeZone(position, before), {
        shouldValidate: formState.isSubmitted,
      });
    }
  }
  const zoneHint = isTimeZone(timeZone)
    ? `${t('airfield.timeZoneNow', { time: localClock(nowMs, timeZone) })} `
    : '';

  return (
    <Section title={t('airfield.position')}>
      <FormText
        name="lat"
        label={t('airfield.lat')}
        hint={t('airfield.latHint')}
        keyboard="signed"
        onChangeText={followPosition}
      />
      <FormText
        name="lon"
        label={t('airfield.lon')}
        hint={t('airfield.lonHint')}
        keyboard="signed"
        onChangeText={followPosition}
      />
      <FormText
        name="elevationFt"
        label={t('airfield.elevation')}
        unit={format.units.height.symbol}
        hint={t('airfield.elevationHint')}
        keyboard="signed"
      />
      <FormText
        name="timeZone"
        label={t('airfield.timeZone')}
        hint={zoneHint + t('airfield.timeZoneHint')}
        keyboard="code"
        onChangeText={text => (isZoneTyped.current = text.trim() !== '')}
      />
    </Section>
  );
}
