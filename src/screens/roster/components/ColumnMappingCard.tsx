import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/lists/RowGroup';
import {SelectRow} from '../../../components/lists/SelectRow';
import {
  Buildings,
  Flag,
  Profile,
  Profile2User,
  Sms,
  Teacher,
  UserTick,
} from '../../../constants/icons';
import type {Schemas} from '../../../services/apiTypes';
import type {ColumnMapping} from '../../../services/roster';

/** A `rare` field is listed only for a file in which it was recognised. */
const fields = [
  {key: 'name', icon: Profile, kind: 'required'},
  {key: 'middleName', icon: Profile, kind: 'rare'},
  {key: 'lastName', icon: Profile2User, kind: 'optional'},
  {key: 'email', icon: Sms, kind: 'required'},
  {key: 'className', icon: Teacher, kind: 'optional'},
  {key: 'section', icon: Teacher, kind: 'rare'},
  {key: 'school', icon: Buildings, kind: 'optional'},
  {key: 'club', icon: Flag, kind: 'optional'},
  {key: 'role', icon: UserTick, kind: 'rare'},
] as const;

type ColumnMappingCardProps = {
  columns: Schemas['RosterColumn'][];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
};

export function ColumnMappingCard({
  columns,
  mapping,
  onChange,
}: ColumnMappingCardProps) {
  const {t} = useTranslation();
  const [listedFields] = useState(() =>
    fields.filter(({key, kind}) => kind !== 'rare' || mapping[key] !== null),
  );
  const columnOptions = columns.map(({index, letter, header, sample}) => ({
    value: index,
    label: header || t('roster.unnamedColumn', {letter}),
    description: sample,
  }));
  return (
    <RowGroup>
      {listedFields.map(({key, icon, kind}) => (
        <SelectRow<number | null>
          key={key}
          icon={icon}
          title={t(`roster.fields.${key}`)}
          options={[
            {
              value: null,
              label: t(
                kind === 'required' ? 'roster.notChosen' : 'roster.notUsed',
              ),
            },
            ...columnOptions,
          ]}
          value={mapping[key]}
          onChange={index => onChange({...mapping, [key]: index})}
        />
      ))}
    </RowGroup>
  );
}
