import { Facts } from '../../components/Facts';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { HourResult } from '../../utils/flying/judgeHour';
import { LIMIT_RULES, type LimitRuleId } from '../../utils/flying/rules';
import { runwayFacts } from '../../utils/i18n/describeHour';
import { explainFinding } from '../../utils/i18n/explainFinding';
import { DASH } from '../../utils/i18n/format';
import { FindingLine } from './FindingLine';

/** An opened hour: all six checks, passed ones too, and the wind on every runway end. */
export function HourChecks({ hour, timeZone }: { hour: HourResult; timeZone: string }) {
  const format = useFormat();
  const { t } = format;
  const { ends, best, baseFt, runways } = hour.conditions;

  function whyUnchecked(rule: LimitRuleId) {
    if (rule === 'cloud' && baseFt !== null) {
      return t('detail.fewClouds');
    }
    return t(
      rule === 'crosswind' && runways !== 'usable' ? 'rule.noRunway.why' : 'detail.notChecked',
    );
  }

  return (
    <Stack gap="sm">
      <Text bold role="heading" aria-level={2}>
        {t('detail.allChecks')}
      </Text>
      {LIMIT_RULES.map(rule => {
        const check = hour.checks.find(candidate => candidate.rule === rule);
        const { heading, why } = check
          ? explainFinding(format, check, hour, timeZone)
          : { heading: `${t(`rule.${rule}.name`)} ${DASH}`, why: whyUnchecked(rule) };
        return <FindingLine key={rule} finding={check} heading={heading} why={why} />;
      })}
      {ends.length > 0 && (
        <Text bold role="heading" aria-level={2}>
          {t('detail.allEnds')}
        </Text>
      )}
      {ends.map((end, index) => {
        const [runway, ...winds] = runwayFacts(format, hour, end);
        const named =
          end === best ? { ...runway!, value: `${end.name}, ${t('detail.bestEnd')}` } : runway!;
        return <Facts key={index} facts={[named, ...winds]} />;
      })}
    </Stack>
  );
}
