import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../components/base/ProgressBar';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useImportRoster, type RosterDraft} from '../../hooks/useRoster';
import type {ImportReport} from '../../services/roster';
import {DoneStep} from './components/DoneStep';
import {FileStep} from './components/FileStep';
import {OptionsStep} from './components/OptionsStep';
import {PreviewStep} from './components/PreviewStep';

type Step =
  | {name: 'file'}
  | {name: 'options'; draft: RosterDraft}
  | {name: 'preview'; draft: RosterDraft; report: ImportReport}
  | {name: 'done'; report: ImportReport};

const stepNumbers = {file: 1, options: 2, preview: 3, done: 4};

export function RosterImportScreen() {
  const {t} = useTranslation();
  const [step, setStep] = useState<Step>({name: 'file'});
  const importRoster = useImportRoster();

  // Back returns to the previous step, except while the import is running.
  usePreventRemove('draft' in step, () => {
    if (importRoster.isPending) {
      return;
    }
    importRoster.reset();
    setStep(
      step.name === 'preview'
        ? {name: 'options', draft: step.draft}
        : {name: 'file'},
    );
  });

  const subtitle = t(`roster.steps.${step.name}`);
  return (
    <Screen>
      <ScreenHeader hasBackButton title={t('roster.title')} subtitle={subtitle}>
        <ProgressBar
          label={subtitle}
          value={stepNumbers[step.name]}
          max={stepNumbers.done}
        />
      </ScreenHeader>
      {step.name === 'file' && (
        <FileStep onPicked={draft => setStep({name: 'options', draft})} />
      )}
      {step.name === 'options' && (
        <OptionsStep
          draft={step.draft}
          onPreviewed={(report, draft) =>
            setStep({name: 'preview', draft, report})
          }
        />
      )}
      {step.name === 'preview' && (
        <PreviewStep
          report={step.report}
          isImporting={importRoster.isPending}
          error={importRoster.error}
          onConfirm={() =>
            importRoster.mutate(step.draft, {
              onSuccess: report => setStep({name: 'done', report}),
            })
          }
          onRestart={() => setStep({name: 'file'})}
        />
      )}
      {step.name === 'done' && (
        <DoneStep
          report={step.report}
          onRestart={() => setStep({name: 'file'})}
        />
      )}
    </Screen>
  );
}
