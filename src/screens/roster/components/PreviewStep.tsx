import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {CardList} from '../../../components/lists/CardList';
import {Chip} from '../../../components/base/Chip';
import {ChipRow} from '../../../components/base/ChipRow';
import {EmptyState} from '../../../components/states/EmptyState';
import {Import} from '../../../constants/icons';
import {useSchools} from '../../../hooks/useSchools';
import type {ImportReport} from '../../../services/roster';
import {ImportCounts} from './ImportCounts';
import {PreviewNotices} from './PreviewNotices';
import {PreviewRow, type ReportRow} from './PreviewRow';
import {StepFooter} from './StepFooter';

type PreviewStepProps = {
  report: ImportReport;
  isImporting: boolean;
  error: Error | null;
  onConfirm: () => void;
  onRestart: () => void;
};

/** Returns the non-empty groups of rows, with those that need attention first. */
function groupRows({rowErrors, createdRows, updatedRows}: ImportReport) {
  const groups = [
    {name: 'skipped', rows: rowErrors},
    {name: 'sharedEmail', rows: createdRows.filter(row => row.sharesEmailWith)},
    {name: 'created', rows: createdRows},
    {name: 'updated', rows: updatedRows},
  ] as const;
  return groups.filter(group => group.rows.length > 0);
}

export function PreviewStep({
  report,
  isImporting,
  error,
  onConfirm,
  onRestart,
}: PreviewStepProps) {
  const {t} = useTranslation();
  const [groupIndex, setGroupIndex] = useState(0);
  const {data: schools = []} = useSchools();
  const groups = groupRows(report);
  const changeCount = report.createdCount + report.updatedCount;
  return (
    <>
      <CardList<ReportRow>
        items={groups[groupIndex]?.rows ?? []}
        getKey={row => `${row.sheetName}:${row.rowNumber}`}
        renderRow={row => <PreviewRow row={row} schools={schools} />}
        header={
          <>
            <ImportCounts report={report} />
            <PreviewNotices report={report} />
            <ChipRow>
              {groups.map(({name, rows}, index) => (
                <Chip
                  key={name}
                  label={`${t(`roster.groups.${name}`)} · ${rows.length}`}
                  isSelected={index === groupIndex}
                  onPress={() => setGroupIndex(index)}
                />
              ))}
            </ChipRow>
          </>
        }
        placeholder={
          <EmptyState
            isCompact
            title={t('roster.noChangesTitle')}
            message={t('roster.noChangesMessage')}
          />
        }
      />
      <StepFooter error={error}>
        {changeCount > 0 ? (
          <Button
            icon={Import}
            label={t('roster.confirm', {count: changeCount})}
            isLoading={isImporting}
            onPress={onConfirm}
          />
        ) : (
          <Button label={t('roster.chooseAnother')} onPress={onRestart} />
        )}
      </StepFooter>
    </>
  );
}
