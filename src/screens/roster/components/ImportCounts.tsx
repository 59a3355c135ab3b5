import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../../components/HeroCard';
import {HeroCount} from '../../../components/HeroCount';
import type {ImportReport} from '../../../services/roster';

export function ImportCounts({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const counts = [
    ['created', report.createdCount],
    ['updated', report.updatedCount],
    ['unchanged', report.unchangedCount],
    ['skipped', report.rowErrors.length],
  ] as const;
  return (
    <HeroCard className="flex-row flex-wrap justify-between gap-2 p-[18px]">
      {counts.map(([name, count]) => (
        <HeroCount
          key={name}
          label={t(`roster.groups.${name}`)}
          count={count}
        />
      ))}
    </HeroCard>
  );
}
