import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {CoinIcon} from '../../../components/coins/CoinIcon';
import {HeroCard} from '../../../components/base/HeroCard';
import {FIXED_BAR_FONT_SCALE} from '../../../constants/typography';
import {selectWallet, useStudentStore} from '../../../store/studentStore';

export function SkillCoinCard() {
  const {t} = useTranslation();
  const wallet = useStudentStore(selectWallet);
  if (!wallet) {
    return null;
  }
  return (
    <HeroCard className="flex-row items-center gap-4 p-[18px]">
      <View accessible className="flex-1 gap-0.5">
        <AppText variant="caption" color="heroMuted">
          {t('market.yourSkillCoins')}
        </AppText>
        <AppText
          variant="display"
          color="white"
          maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
          {wallet.skillCoins}
        </AppText>
        <AppText variant="caption" color="heroMuted">
          {t('market.skillCoinsHint')}
        </AppText>
      </View>
      <CoinIcon size={52} />
    </HeroCard>
  );
}
