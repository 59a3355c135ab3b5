import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/base/Avatar';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useSession} from '../../../hooks/useSession';
import {ClubTag} from './ClubTag';

/** `isCompact` omits the avatar and the club, so that large text fits. */
export function ProfileHeader({isCompact}: {isCompact: boolean}) {
  const {t} = useTranslation();
  const {displayName, schoolName, className, clubId} = useSession().profile;
  const classLabel = className && t('me.className', {name: className});
  return (
    <ScreenHeader
      title={displayName}
      subtitle={[schoolName, classLabel].filter(Boolean).join(' · ')}
      leading={
        !isCompact && <Avatar name={displayName} clubId={clubId} size={64} />
      }
      details={!isCompact && <ClubTag />}
    />
  );
}
