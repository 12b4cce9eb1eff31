import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from './PendingBadge';
import { useTimeZone } from '../../hooks/projects/useProjects';
import type { UnsentAction } from '../../hooks/queue/useUnsentActions';
import { spacing } from '../../theme';
import { getFailureText } from '../../utils/errors';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { Badge, Button, Column, DestructiveButton, ListRow, Notice, Row } from '../ui';

export function UnsentActionRow({
  action,
  label,
  isBlocked,
  retry,
  discard,
}: UnsentAction): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { failure, subject, createdAt } = action;

  return (
    <View>
      <ListRow
        title={label}
        subtitle={subject}
        footnote={joinDetails(
          formatRecentTime(createdAt, timeZone),
          isBlocked && t('queue.blocked'),
        )}
        trailing={
          failure ? (
            <Badge
              tone="alarm"
              icon="alert-circle"
              label={t(failure.status === 409 ? 'queue.conflict' : 'queue.failed')}
            />
          ) : (
            <PendingBadge />
          )
        }
      />
      {failure && (
        <Column style={styles.failure}>
          <Notice tone="alarm" message={getFailureText(failure)} />
          <Row justify="flex-end">
            <DestructiveButton
              label={t('queue.discard')}
              title={t('queue.discardTitle')}
              message={t('queue.discardMessage', { name: joinDetails(label, subject) })}
              confirmLabel={t('queue.discard')}
              onConfirm={discard}
            />
            {retry && <Button icon="refresh" label={t('common.retry')} onPress={retry} />}
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
