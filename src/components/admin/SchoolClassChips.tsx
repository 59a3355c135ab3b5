import {ClassFilterChip, SchoolFilterChip} from './StudentFilterChips';
import {useSchools} from '../../hooks/useSchools';
import {useClassNames} from '../../hooks/useStudents';

type SchoolClassFilters = {schoolId?: string; className?: string};

type SchoolClassChipsProps = {
  /** Limits the classes to those with a member of this club. */
  clubId?: number | null;
  filters: SchoolClassFilters;
  onChange: (filters: SchoolClassFilters) => void;
};

/** A school filter, and a filter over the classes of that school. */
export function SchoolClassChips({
  clubId,
  filters: {schoolId, className},
  onChange,
}: SchoolClassChipsProps) {
  const {data: schools} = useSchools();
  const {data: classNames} = useClassNames({schoolId, clubId});
  return (
    <>
      <SchoolFilterChip
        schools={schools}
        value={schoolId ?? null}
        // Clears the class, which the other school may not have.
        onChange={value => onChange({schoolId: value ?? undefined})}
      />
      <ClassFilterChip
        classNames={classNames}
        value={className ?? null}
        onChange={value => onChange({schoolId, className: value ?? undefined})}
      />
    </>
  );
}
