import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Tag} from '../../../components/base/Tag';
import {Flash} from '../../../constants/icons';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useStreak} from '../../../hooks/useStreak';
import {SpringOnIncrease} from './SpringOnIncrease';
import {StreakHelpSheet} from './StreakHelpSheet';

export function StreakButton() {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const {current} = useStreak();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const label = t('today.streak.length', {count: current});
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('today.streak.helpTitle')}
        onPress={() => setIsHelpOpen(true)}
        className="min-h-11 min-w-11 shrink justify-center active:opacity-60">
        <SpringOnIncrease value={current}>
          <Tag
            tone={current > 0 ? 'warning' : 'neutral'}
            icon={Flash}
            label={isNarrow ? String(current) : label}
            className="min-h-8"
          />
        </SpringOnIncrease>
      </Pressable>
      {isHelpOpen && <StreakHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
