import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/session/useProfile';
import { Card, Column, IconTile, Row, Text } from '../ui';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { name, email, role } = useProfile();
  return (
    <Card>
      <Row gap="lg">
        <IconTile icon="person" size="large" />
        <Column gap="none" grow>
          <Text variant="heading">{name}</Text>
          <Text variant="detail">{t(`settings.roles.${role}`)}</Text>
          <Text variant="detail">{email}</Text>
        </Column>
      </Row>
    </Card>
  );
}
