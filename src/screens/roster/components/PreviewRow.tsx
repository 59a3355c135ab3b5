import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Avatar} from '../../../components/base/Avatar';
import {IconDisc} from '../../../components/base/IconDisc';
import {Tag} from '../../../components/base/Tag';
import {getClub} from '../../../constants/clubs';
import {Danger} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import {getClubName} from '../../../i18n/clubs';
import type {Schemas} from '../../../services/apiTypes';
import type {School} from '../../../services/schools';

export type ReportRow = Schemas['CreatedRow' | 'UpdatedRow' | 'RowError'];

type RowProps<Row> = {row: Row; schools: School[]};

export function PreviewRow({row, schools}: RowProps<ReportRow>) {
  if ('code' in row) {
    return <SkippedRow row={row} />;
  }
  return 'studentId' in row ? (
    <UpdatedRow row={row} schools={schools} />
  ) : (
    <CreatedRow row={row} schools={schools} />
  );
}

function SkippedRow({row}: {row: Schemas['RowError']}) {
  const {t} = useTranslation();
  return (
    <RowLayout
      row={row}
      leading={
        <IconDisc icon={Danger} size={40} backgroundColor={discColors.peach} />
      }
      details={[t(`roster.causes.${row.code}`, {value: row.value})]}
    />
  );
}

function CreatedRow({row, schools}: RowProps<Schemas['CreatedRow']>) {
  const {t} = useTranslation();
  const [className, clubName, schoolName] = listPlacementLabels(
    row.placement,
    schools,
  );
  return (
    <RowLayout
      row={row}
      leading={<Avatar name={row.displayName} clubId={row.placement.clubId} />}
      details={[
        row.email,
        [className, clubName].filter(Boolean).join(' · '),
        schoolName,
      ]}>
      {row.sharesEmailWith !== null && (
        <Tag
          tone="warning"
          label={t('roster.sharesEmail', {name: row.sharesEmailWith})}
        />
      )}
    </RowLayout>
  );
}

function UpdatedRow({row, schools}: RowProps<Schemas['UpdatedRow']>) {
  const {t} = useTranslation();
  const previousLabels = listPlacementLabels(row.previousPlacement, schools);
  const changes = listPlacementLabels(row.placement, schools)
    .map((to, index) => ({from: previousLabels[index], to}))
    .filter(({from, to}) => from !== to);
  return (
    <RowLayout
      row={row}
      leading={<Avatar name={row.displayName} clubId={row.placement.clubId} />}
      details={changes.map(({from, to}) =>
        from ? t('roster.moves', {from, to}) : t('roster.joins', {to}),
      )}>
      {row.convertedClubCoins > 0 && (
        <Tag
          tone="warning"
          label={t('roster.converts', {
            coins: row.convertedClubCoins,
            symbol: getClub(row.previousPlacement.clubId).symbol,
          })}
        />
      )}
    </RowLayout>
  );
}

/** Returns the names of the class, club and school. A missing one is an empty string. */
function listPlacementLabels(
  {className, clubId, schoolId}: Schemas['Placement'],
  schools: School[],
) {
  const school = schools.find(({id}) => id === schoolId);
  return [className ?? '', getClubName(clubId), school?.name ?? ''] as const;
}

type RowLayoutProps = PropsWithChildren<{
  row: ReportRow;
  leading: ReactNode;
  details: string[];
}>;

function RowLayout({row, leading, details, children}: RowLayoutProps) {
  const {t} = useTranslation();
  const location = [row.sheetName, t('roster.row', {number: row.rowNumber})];
  return (
    <View accessible className="flex-row gap-3 py-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label" className="shrink">
            {row.displayName || t('roster.noName')}
          </AppText>
          <AppText variant="caption" color="muted" className="shrink">
            {location.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {details.map(detail => (
          <AppText key={detail} variant="caption" color="muted">
            {detail}
          </AppText>
        ))}
        {children && <View className="mt-1 items-start">{children}</View>}
      </View>
    </View>
  );
}
