import type { ReactNode } from 'react';

import { EarlyWarningTags } from './EarlyWarningTags';
import { WARNING_ICONS } from './warningIcons';
import {
  formatWarningDetail,
  formatWarningTitle,
  type LocalEarlyWarning,
} from '../../utils/earlyWarnings';
import { joinDetails } from '../../utils/text';
import { IconTile, ListRow, type ListRowProps } from '../ui';

interface Props extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  warning: LocalEarlyWarning;
  /** Starts the subtitle. */
  context: string;
}

export function EarlyWarningRow({ warning, context, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<IconTile icon={WARNING_ICONS[warning.kind]} />}
      title={formatWarningTitle(warning)}
      subtitle={joinDetails(context, formatWarningDetail(warning))}
      tags={<EarlyWarningTags warning={warning} />}
    />
  );
}
