import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {HeroCard} from '../../../components/base/HeroCard';

const drawnColumns = [
  {field: 'name', isRequired: true, cellWidths: ['w-4/5', 'w-3/5', 'w-full']},
  {field: 'email', isRequired: true, cellWidths: ['w-full', 'w-4/5', 'w-5/6']},
  {
    field: 'className',
    isRequired: false,
    cellWidths: ['w-2/5', 'w-1/2', 'w-1/3'],
  },
  {field: 'club', isRequired: false, cellWidths: ['w-3/4', 'w-full', 'w-3/5']},
] as const;

/** The introduction, with a drawing of a spreadsheet whose required columns are highlighted. */
export function ImportHero() {
  const {t} = useTranslation();
  return (
    <HeroCard className="gap-4 p-[18px]">
      <View className="gap-1">
        <AppText role="heading" variant="title" color="white">
          {t('roster.heroTitle')}
        </AppText>
        <AppText color="heroMuted">{t('roster.heroMessage')}</AppText>
      </View>
      <View aria-hidden className="flex-row gap-3 rounded-2xl bg-ink/40 p-3.5">
        {drawnColumns.map(({field, isRequired, cellWidths}) => (
          <View key={field} className="shrink grow gap-2.5">
            <AppText
              variant="captionStrong"
              color={isRequired ? 'accent' : 'white'}
              numberOfLines={1}
              allowFontScaling={false}>
              {t(`roster.fields.${field}`)}
            </AppText>
            {cellWidths.map(width => (
              <View
                key={width}
                className={clsx(
                  'h-2 rounded-full',
                  isRequired ? 'bg-white/70' : 'bg-white/25',
                  width,
                )}
              />
            ))}
          </View>
        ))}
      </View>
    </HeroCard>
  );
}
