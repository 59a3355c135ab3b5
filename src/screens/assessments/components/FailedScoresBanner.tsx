import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {Danger} from '../../../constants/icons';
import {useDraftCount} from '../../../hooks/useScoreDrafts';
import {queueFailedDrafts} from '../../../store/scoreDraftStore';

/** Reports failed saves, whose rows may be scrolled out of view or filtered out. */
export function FailedScoresBanner({assessmentId}: {assessmentId: string}) {
  const {t} = useTranslation();
  const count = useDraftCount(assessmentId, 'failed');
  return (
    count > 0 && (
      <Banner
        tone="error"
        icon={Danger}
        message={t('assessments.unsavedCount', {count})}
        action={{label: t('common.retry'), onPress: queueFailedDrafts}}
      />
    )
  );
}
