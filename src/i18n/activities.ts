import englishTexts from '../../translations/en/today.json';
import {i18n} from '.';

const {activityNames} = englishTexts;

function isDefaultTypeCode(code: string): code is keyof typeof activityNames {
  return Object.hasOwn(activityNames, code);
}

/** Default types are translated. An institution's own type keeps its label. */
export function getActivityName({
  code,
  label,
}: {
  code: string;
  label: string;
}): string {
  return isDefaultTypeCode(code)
    ? i18n.t(`today.activityNames.${code}`)
    : label;
}
