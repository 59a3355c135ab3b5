import type {Schemas} from './apiTypes';
import {fetchStudents, previewClubChange, type Student} from './students';

export type ClubChangeConfirmation = {
  kind: 'clubChange';
  previousClubId: number;
} & Schemas['ClubChangePreview'];

export type StudentConfirmation =
  | {kind: 'sibling'; siblingNames: string[]}
  | ClubChangeConfirmation
  | {kind: 'deactivation'};

/** Lists what the admin must confirm before `fields` are saved. `student` is undefined for a new one. */
export async function fetchRequiredConfirmations(
  fields: Schemas['NewStudent'],
  student: Student | undefined,
): Promise<StudentConfirmation[]> {
  const confirmations: StudentConfirmation[] = [];
  if (fields.email !== student?.email) {
    const {items} = await fetchStudents({email: fields.email});
    // The same name on the same address is a duplicate, which the server refuses.
    const siblingNames = items.map(item => item.displayName);
    if (siblingNames.length > 0 && !siblingNames.includes(fields.displayName)) {
      confirmations.push({kind: 'sibling', siblingNames});
    }
  }
  if (student && fields.clubId !== student.clubId) {
    const {conversion} = await previewClubChange(student.id);
    confirmations.push({
      kind: 'clubChange',
      previousClubId: student.clubId,
      conversion,
    });
  }
  if (student?.active && !fields.active) {
    confirmations.push({kind: 'deactivation'});
  }
  return confirmations;
}
