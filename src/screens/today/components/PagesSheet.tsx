import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/base/Button';
import {Chip} from '../../../components/base/Chip';
import {FormTextField} from '../../../components/fields/FormTextField';
import {Sheet} from '../../../components/sheets/Sheet';
import {Book1} from '../../../constants/icons';
import {calculateCoinAward} from '../../../domain/coinAward';
import {parseWholeNumber} from '../../../domain/numberInput';
import {getActivityName} from '../../../i18n/activities';
import {pagesSchema} from '../../../validation/activityLog';
import {useChecklistItem} from '../hooks/useChecklistItem';
import {logActivity} from '../logActions';
import type {LogSheetProps} from '../types';

const QUICK_PAGE_COUNTS = [1, 5, 10, 20];

export function PagesSheet({activityType, date, onClose}: LogSheetProps) {
  const {t} = useTranslation();
  const {rule, countedLogs} = useChecklistItem(activityType, date);
  const {control, formState, handleSubmit, setError, setValue, watch} = useForm(
    {
      resolver: zodResolver(pagesSchema),
      defaultValues: {pages: ''},
    },
  );
  const pageCount = parseWholeNumber(watch('pages'));
  const award = calculateCoinAward(
    rule,
    countedLogs.map(log => log.coinsAwarded),
    pageCount,
  );
  const ruleParts = [t('today.item.coinsPerPage', {count: rule.coins})];
  if (rule.maxCoinsPerDay !== null) {
    ruleParts.push(t('today.pagesSheet.cap', {max: rule.maxCoinsPerDay}));
  }

  const submitPages = handleSubmit(async ({pages}) => {
    const draft = {
      typeCode: activityType.code,
      activityDate: date,
      quantity: pages,
    };
    if (await logActivity(draft, message => setError('pages', {message}))) {
      onClose();
    }
  });

  return (
    <Sheet
      title={getActivityName(activityType)}
      message={ruleParts.join(' · ')}
      onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-2">
        {QUICK_PAGE_COUNTS.map(count => (
          <Chip
            key={count}
            label={String(count)}
            accessibilityLabel={t('today.pageCount', {count})}
            isSelected={count === pageCount}
            onPress={() =>
              setValue('pages', String(count), {shouldValidate: true})
            }
            className="grow"
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="pages"
        icon={Book1}
        label={t('today.pagesSheet.label')}
        hint={
          award.rejectReason
            ? undefined
            : t('today.pagesSheet.earns', {
                coins: t('today.coinCount', {count: award.coinsAwarded}),
              })
        }
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={() => submitPages()}
      />
      <Button
        label={t('today.pagesSheet.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitPages}
      />
    </Sheet>
  );
}
