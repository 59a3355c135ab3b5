import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {Button} from '../../../components/base/Button';
import {ErrorBanner} from '../../../components/states/ErrorBanner';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {
  CloudCross,
  DocumentText,
  DocumentUpload,
  Export,
  Refresh,
  ShieldTick,
} from '../../../constants/icons';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {
  usePickRoster,
  useShareRosterTemplate,
  type RosterDraft,
} from '../../../hooks/useRoster';
import {ImportHero} from './ImportHero';

const notes = [
  {key: 'formats', icon: DocumentText},
  {key: 'preview', icon: ShieldTick},
  {key: 'repeat', icon: Refresh},
] as const;

export function FileStep({onPicked}: {onPicked: (draft: RosterDraft) => void}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const pickRoster = usePickRoster();
  const shareTemplate = useShareRosterTemplate();
  return (
    <ScreenScrollView>
      {!isOnline && (
        <Banner icon={CloudCross} message={t('common.changesNeedConnection')} />
      )}
      <ImportHero />
      <ErrorBanner error={pickRoster.error} />
      <Button
        icon={DocumentUpload}
        label={t(pickRoster.isPending ? 'roster.reading' : 'roster.chooseFile')}
        isDisabled={!isOnline}
        isLoading={pickRoster.isPending}
        onPress={() =>
          pickRoster.mutate(undefined, {
            onSuccess: draft => draft && onPicked(draft),
          })
        }
      />
      <Button
        variant="surface"
        icon={Export}
        label={t('roster.shareTemplate')}
        isDisabled={!isOnline}
        isLoading={shareTemplate.isPending}
        onPress={shareTemplate.mutate}
      />
      <RowGroup>
        {notes.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`roster.notes.${key}.title`)}
            subtitle={t(`roster.notes.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
