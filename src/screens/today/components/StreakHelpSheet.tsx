import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {IconDisc} from '../../../components/base/IconDisc';
import {Sheet} from '../../../components/sheets/Sheet';
import {Calendar, Flash, Lovely} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import {STREAK_LOG_COUNT} from '../../../domain/streak';

const TOPICS = [
  {name: 'rule', icon: Flash, color: discColors.peach},
  {name: 'anyActivity', icon: Lovely, color: discColors.rose},
  {name: 'yesterday', icon: Calendar, color: discColors.lavender},
] as const;

export function StreakHelpSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('today.streak.helpTitle')} onClose={onClose}>
      {TOPICS.map(({name, icon, color}) => (
        <View key={name} className="flex-row items-center gap-3 py-1">
          <IconDisc icon={icon} backgroundColor={color} />
          <AppText className="flex-1">
            {t(`today.streak.help.${name}`, {minimum: STREAK_LOG_COUNT})}
          </AppText>
        </View>
      ))}
      <Button label={t('common.done')} onPress={onClose} className="mt-2" />
    </Sheet>
  );
}
