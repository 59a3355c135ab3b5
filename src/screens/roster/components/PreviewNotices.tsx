import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {ArrowSwapHorizontal, Profile2User} from '../../../constants/icons';
import type {ImportReport} from '../../../services/roster';

/** What the admin should know before confirming. */
export function PreviewNotices({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const {namesToVerify, ignoredSheetNames, deactivatedCount} = report;
  const sharedEmailCount = report.createdRows.filter(
    row => row.sharesEmailWith,
  ).length;
  const conversionCount = report.updatedRows.filter(
    row => row.convertedClubCoins > 0,
  ).length;
  return (
    <>
      {namesToVerify.length > 0 && (
        <Banner
          message={t('roster.verifyNames', {names: namesToVerify.join(' · ')})}
          detail={t('roster.verifyNamesDetail')}
        />
      )}
      {sharedEmailCount > 0 && (
        <Banner
          icon={Profile2User}
          message={t('roster.sharedEmails', {count: sharedEmailCount})}
          detail={t('roster.sharedEmailsDetail')}
        />
      )}
      {conversionCount > 0 && (
        <Banner
          icon={ArrowSwapHorizontal}
          message={t('roster.conversions', {count: conversionCount})}
          detail={t('roster.conversionsDetail')}
        />
      )}
      {deactivatedCount > 0 && (
        <Banner
          tone="info"
          message={t('roster.deactivated', {count: deactivatedCount})}
        />
      )}
      {ignoredSheetNames.length > 0 && (
        <Banner
          tone="info"
          message={t('roster.ignoredSheets')}
          detail={ignoredSheetNames.join(' · ')}
        />
      )}
    </>
  );
}
