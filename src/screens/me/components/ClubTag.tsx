import {Tag} from '../../../components/base/Tag';
import {useSession} from '../../../hooks/useSession';
import {getClubName} from '../../../i18n/clubs';

export function ClubTag() {
  const {clubId} = useSession().profile;
  return (
    clubId !== null && (
      <Tag
        tone="info"
        label={getClubName(clubId)}
        className="mt-1.5 self-start"
      />
    )
  );
}
