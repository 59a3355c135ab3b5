import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Tag} from '../../../components/Tag';
import {useSession} from '../../../hooks/useSession';
import {getClubName} from '../../../i18n/clubs';

export function ProfileHeader() {
  const {t} = useTranslation();
  const {displayName, schoolName, className, clubId} = useSession().profile;
  const classLabel = className && t('me.className', {name: className});
  return (
    <ScreenHeader
      title={displayName}
      subtitle={[schoolName, classLabel].filter(Boolean).join(' · ')}
      leading={<Avatar name={displayName} clubId={clubId} size={64} />}
      details={
        clubId !== null && (
          <Tag
            tone="info"
            label={getClubName(clubId)}
            className="mt-1.5 self-start"
          />
        )
      }
    />
  );
}
