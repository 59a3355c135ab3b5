import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HeroCard} from '../../../components/base/HeroCard';
import {HeroCount} from '../../../components/base/HeroCount';
import {IconDisc} from '../../../components/base/IconDisc';
import {Danger, Edit2, TickCircle, UserAdd} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import type {ImportReport} from '../../../services/roster';

const groups = [
  {name: 'created', icon: UserAdd, color: discColors.mint},
  {name: 'updated', icon: Edit2, color: discColors.sky},
  {name: 'unchanged', icon: TickCircle, color: discColors.lavender},
  {name: 'skipped', icon: Danger, color: discColors.peach},
] as const;

export function ImportCounts({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const counts = {
    created: report.createdCount,
    updated: report.updatedCount,
    unchanged: report.unchangedCount,
    skipped: report.rowErrors.length,
  };
  return (
    <HeroCard className="flex-row flex-wrap gap-y-2 px-3 py-4">
      {groups.map(({name, icon, color}) => (
        <View
          key={name}
          className="min-w-[50%] flex-row items-center gap-2.5 ps-1.5">
          <IconDisc icon={icon} size={34} backgroundColor={color} />
          <HeroCount label={t(`roster.groups.${name}`)} count={counts[name]} />
        </View>
      ))}
    </HeroCard>
  );
}
