import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {CachedDataBanner} from '../../../components/states/CachedDataBanner';
import {CardList} from '../../../components/lists/CardList';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryContent} from '../../../components/states/QueryContent';
import {TickCircle} from '../../../constants/icons';
import {useScoreRows, useScoreSummaries} from '../../../hooks/useScores';
import type {Assessment} from '../../../services/assessments';
import type {ScoreFilters} from '../../../services/scores';
import {useInputFocus} from '../hooks/useInputFocus';
import {FailedScoresBanner} from './FailedScoresBanner';
import {ScoreFilterChips} from './ScoreFilterChips';
import {ScoreRow} from './ScoreRow';

/** Keeps the focused row and the row after it above the keyboard. */
const KEYBOARD_OFFSET = 96;

function GridScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />;
}

export function ScoreGrid({assessment}: {assessment: Assessment}) {
  const {t} = useTranslation();
  const [filters, setFilters] = useState<ScoreFilters>({});
  const rowsQuery = useScoreRows(assessment.id, filters);
  const {refetch: refetchSummaries} = useScoreSummaries();
  const rows = rowsQuery.data ?? [];
  const {listRef, inputs, focusRow} = useInputFocus();
  return (
    <CardList
      ref={listRef}
      items={rows}
      getKey={row => row.id}
      renderRow={(row, index) => (
        <ScoreRow
          assessment={assessment}
          row={row}
          index={index}
          inputs={inputs}
          focusRow={focusRow}
        />
      )}
      header={
        <>
          <CachedDataBanner
            query={rowsQuery}
            offlineMessage={t('assessments.grid.offline')}
          />
          <FailedScoresBanner assessmentId={assessment.id} />
          <ScoreFilterChips
            clubId={assessment.clubId}
            filters={filters}
            onChange={setFilters}
          />
        </>
      }
      placeholder={
        <QueryContent query={rowsQuery}>
          {() =>
            filters.unscoredOnly ? (
              <EmptyState
                badge={TickCircle}
                title={t('assessments.grid.allScoredTitle')}
                message={t('assessments.grid.allScoredMessage')}
              />
            ) : (
              <EmptyState
                title={t('assessments.grid.noStudentsTitle')}
                message={t(
                  (filters.schoolId ?? filters.className)
                    ? 'progress.empty.noMatchMessage'
                    : 'assessments.grid.noStudentsMessage',
                )}
              />
            )
          }
        </QueryContent>
      }
      pagedQuery={rowsQuery}
      onRefresh={() => Promise.all([rowsQuery.refetch(), refetchSummaries()])}
      keyboardDismissMode="none"
      renderScrollComponent={GridScrollView}
    />
  );
}
