import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FlagWorkOrderButton } from './FlagWorkOrderButton';
import { spacing, tones } from '../../theme';
import type { RoundDetail } from '../../types/api';
import { formatFlag, formatFlagReason, listFlags } from '../../utils/roundFlags';
import { joinDetails } from '../../utils/text';
import { Column, IconTile, ListCard, Row, Text } from '../ui';

/** The flags in the results of `round`, each with its work order. */
export function FlagList({ round }: { round: RoundDetail }): ReactNode {
  const { t } = useTranslation();
  const flags = listFlags(round);
  if (flags.length === 0) return null;

  return (
    <ListCard title={t('inspections.flags.title')} style={styles.card}>
      {flags.map((flag) => (
        <Row
          key={joinDetails(flag.equipment.id, flag.item?.id)}
          align="flex-start"
          style={styles.row}
        >
          <IconTile icon="flag" tone="warning" />
          <Row rowGap="none" grow wrap>
            <Column gap="none" style={styles.text}>
              <Text variant="bodyStrong">{formatFlag(flag)}</Text>
              <Text variant="detail">
                {joinDetails(flag.equipment.name, formatFlagReason(flag))}
              </Text>
            </Column>
            <FlagWorkOrderButton round={round} flag={flag} />
          </Row>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.warning.border },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: 220 },
});
