import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {getClub} from '../../../constants/clubs';
import {Buildings, Sms} from '../../../constants/icons';
import {getClubName} from '../../../i18n/clubs';
import type {Schemas} from '../../../services/apiTypes';

export function StudentDetails({student}: {student: Schemas['Profile']}) {
  const {t} = useTranslation();
  const {schoolName, clubId, email} = student;
  return (
    <RowGroup>
      {schoolName !== null && (
        <ListRow
          icon={Buildings}
          title={schoolName}
          subtitle={t('students.fields.school')}
        />
      )}
      {clubId !== null && (
        <ListRow
          icon={getClub(clubId).icon}
          title={getClubName(clubId)}
          subtitle={t('students.fields.club')}
        />
      )}
      <ListRow icon={Sms} title={email} subtitle={t('students.fields.email')} />
    </RowGroup>
  );
}
