import { StyleSheet } from 'react-native';
import { LightGlyph } from '../../components/LightGlyph';
import { LimitBar } from '../../components/LimitBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import type { Light } from '../../utils/flying/model';
import type { Finding } from '../../utils/flying/rules';
import { SPACE } from '../../utils/theme/spacing';
import { lit, panel } from '../../utils/theme/surfaces';

interface Props {
  light: Light;
  /** Gives the bar. */
  finding?: Finding;
  heading: string;
  why: string;
  setsLight?: boolean;
}

/** Only the pilot's own limits are drawn as bars. */
const hasBar = (finding: Finding) => finding.ratio !== null || finding.rule === 'gustCrosswind';

export function FindingLine({ light, finding, heading, why, setsLight }: Props) {
  const theme = useTheme();
  const { t } = useFormat();
  const ink = setsLight ? theme[light].ink : theme.text;

  return (
    <Row
      testID={setsLight ? 'sets-light' : undefined}
      style={[styles.line, setsLight ? lit(theme, light) : panel(theme)]}
    >
      <LightGlyph light={light} size={20} onFill={setsLight} />
      <Stack grow>
        <Row wrap gap="none" style={styles.heading}>
          <Text bold color={ink}>
            {heading}
          </Text>
          {setsLight && (
            <Text
              size="caption"
              bold
              color={theme[light].fill}
              style={[styles.tag, { backgroundColor: ink }]}
            >
              {t('detail.setsLight')}
            </Text>
          )}
        </Row>
        <Text size="small" color={ink}>
          {why}
        </Text>
        {finding && hasBar(finding) && (
          <LimitBar
            value={finding.value!}
            limit={finding.limit!}
            margin={finding.margin}
            ink={ink}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', padding: SPACE.sm },
  heading: { justifyContent: 'space-between', columnGap: SPACE.sm },
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 4, overflow: 'hidden' },
});
