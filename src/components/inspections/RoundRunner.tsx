import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundReview } from './RoundReview';
import { RouteList } from './RouteList';
import { RunnerButtons } from './RunnerButtons';
import { StopForm } from './StopForm';
import { useLayout } from '../../hooks/common/useLayout';
import { useRoundEditor, useSaveStatus } from '../../hooks/inspections/useRoundEditor';
import type { RoundDetail } from '../../types/api';
import { getFailureText } from '../../utils/errors';
import { countCompleteStops, listStopProgress, type RoundEntries } from '../../utils/roundAnswers';
import type { LocalRound } from '../../utils/rounds';
import { Screen, ScreenScroll } from '../shell';
import { Badge, Button, Column, Dialog, Notice, ProgressBar, Row } from '../ui';

const ROUTE_WIDTHS = { wide: 340, narrow: 240 };
const SAVE_BADGES = {
  saving: { tone: 'offline', icon: 'ellipsis-horizontal' },
  saved: { tone: 'normal', icon: 'checkmark' },
  failed: { tone: 'alarm', icon: 'alert-circle' },
} as const;

interface Props {
  round: LocalRound<RoundDetail>;
  entries: RoundEntries;
}

/** The screen that steps through the route of a started round, and ends on its review. */
export function RoundRunner({ round, entries }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isWide, gutter } = useLayout();
  const editor = useRoundEditor(round.id);
  const saveStatus = useSaveStatus(round.id);
  const [isRouteOpen, setIsRouteOpen] = useState(false);
  const { stopIndex } = entries;
  const progress = listStopProgress(round, entries);
  const stop = round.stops[stopIndex];

  return (
    <Screen
      title={round.name}
      subtitle={
        stop
          ? t('inspections.runner.position', { number: stopIndex + 1, total: progress.length })
          : t('inspections.review.title')
      }
      actions={
        <>
          <Badge {...SAVE_BADGES[saveStatus]} label={t(`inspections.saveStatus.${saveStatus}`)} />
          {!isTablet && (
            <Button
              variant="link"
              icon="list"
              isIconOnly
              label={t('inspections.route')}
              onPress={() => setIsRouteOpen(true)}
            />
          )}
        </>
      }
      footer={
        <Column grow>
          {saveStatus === 'failed' && (
            <Notice
              tone="alarm"
              message={t('errors.storage')}
              action={{ label: t('common.retry'), onPress: editor.retrySave }}
            />
          )}
          <RunnerButtons round={round} entries={entries} progress={progress} />
        </Column>
      }
    >
      <Row gap="lg" align="stretch" grow style={isTablet && { paddingHorizontal: gutter }}>
        {isTablet && (
          <View style={{ width: isWide ? ROUTE_WIDTHS.wide : ROUTE_WIDTHS.narrow }}>
            <RouteList progress={progress} stopIndex={stopIndex} onOpenStop={editor.openStop} />
          </View>
        )}
        <Column grow>
          <ScreenScroll key={stopIndex} layout={isTablet ? 'pane' : 'form'}>
            <ProgressBar
              label={t('inspections.facts.progress')}
              value={countCompleteStops(progress)}
              total={progress.length}
            />
            {round.failure && (
              <Notice
                tone="alarm"
                message={t('inspections.draft.refused', { reason: getFailureText(round.failure) })}
              />
            )}
            {stop ? (
              <StopForm round={round} stop={stop} entries={entries} />
            ) : (
              <RoundReview round={round} entries={entries} progress={progress} />
            )}
          </ScreenScroll>
        </Column>
      </Row>
      {isRouteOpen && (
        <Dialog title={t('inspections.route')} hasList onClose={() => setIsRouteOpen(false)}>
          <RouteList
            progress={progress}
            stopIndex={stopIndex}
            onOpenStop={(index) => {
              setIsRouteOpen(false);
              editor.openStop(index);
            }}
          />
        </Dialog>
      )}
    </Screen>
  );
}
