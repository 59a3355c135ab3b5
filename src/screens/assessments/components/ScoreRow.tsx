import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Avatar} from '../../../components/base/Avatar';
import {Button} from '../../../components/base/Button';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import type {Schemas} from '../../../services/apiTypes';
import type {Assessment} from '../../../services/assessments';
import type {InputFocus} from '../hooks/useInputFocus';
import {useScoreCell} from '../hooks/useScoreCell';
import {SaveStatusIcon} from './SaveStatusIcon';
import {ScoreInput} from './ScoreInput';

/** With less width for the name, at a font scale of 1, the controls move under it. */
const NAME_MIN_WIDTH = 80;

type ScoreRowProps = InputFocus & {
  assessment: Assessment;
  row: Schemas['ScoreRow'];
  index: number;
};

export const ScoreRow = memo(function ScoreRowContent({
  assessment,
  row,
  index,
  inputs,
  focusRow,
}: ScoreRowProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const {draft, error, changeText, commitText} = useScoreCell(
    assessment,
    row.id,
  );
  const nameStyle = {flexBasis: NAME_MIN_WIDTH * fontScale};
  const {maxScore} = assessment;
  const {displayName: name, className} = row;
  const canRetry =
    !error && (draft?.status === 'failed' || draft?.status === 'invalid');
  const errorKey = canRetry ? 'notSaved' : error;
  const errorMessage = errorKey
    ? t(`assessments.grid.${errorKey}`, {maxScore})
    : undefined;
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-end gap-2.5 py-2">
      {!isNarrow && <Avatar name={name} clubId={row.clubId} />}
      <View className="grow flex-row flex-wrap items-center" style={nameStyle}>
        <View className="grow" style={nameStyle}>
          <AppText variant="label">{name}</AppText>
          {errorMessage ? (
            <AppText
              role="alert"
              aria-live="polite"
              variant="caption"
              color="error">
              {errorMessage}
            </AppText>
          ) : (
            className !== null && (
              <AppText variant="caption" color="muted">
                {t('assessments.grid.className', {className})}
              </AppText>
            )
          )}
        </View>
        {canRetry && (
          <Button
            isCompact
            variant="text"
            label={t('assessments.grid.retry')}
            accessibilityLabel={t('assessments.grid.retryLabel', {name})}
            onPress={() => {
              changeText(draft.text);
              commitText();
            }}
            className="-mx-2"
          />
        )}
      </View>
      <View className="flex-row items-center gap-2.5">
        {!canRetry && (
          // A fixed width, so that a change of status never wraps the name differently.
          <View className="w-[18px]">
            {draft?.status === 'queued' && <SaveStatusIcon status="pending" />}
            {!draft && row.score !== null && <SaveStatusIcon status="saved" />}
          </View>
        )}
        <ScoreInput
          // The list recycles rows. A new input for each student keeps text and focus from carrying over.
          key={row.id}
          ref={input => {
            inputs.set(row.id, input);
            return () => {
              inputs.delete(row.id);
            };
          }}
          label={t('assessments.grid.scoreLabel', {name, maxScore})}
          draftText={draft?.text}
          savedScore={row.score}
          errorMessage={errorMessage}
          onChangeText={changeText}
          onCommit={commitText}
          onNext={() => focusRow(index + 1)}
        />
      </View>
      {!isNarrow && (
        <AppText aria-hidden variant="caption" color="muted">
          {t('assessments.grid.outOf', {maxScore})}
        </AppText>
      )}
    </View>
  );
});
