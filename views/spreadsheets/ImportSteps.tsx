// Leads a chosen file through its steps: columns, questions and preview.

import { type ReactElement, useRef, useState } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { getUserMessage } from '../../core/errors';
import type { Answers } from '../../core/spreadsheet/answers';
import { commitImport } from '../../core/spreadsheet/commitImport';
import type { Mapping } from '../../core/spreadsheet/fields';
import type { SpreadsheetFile } from '../../core/spreadsheet/pickSpreadsheet';
import { type ImportPreview, previewImport } from '../../core/spreadsheet/previewImport';
import { createQuestionnaire, type Questionnaire } from '../../core/spreadsheet/questions';
import { useAppCore } from '../../hooks/useAppCore';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useTask } from '../../hooks/useTask';
import { useToday } from '../../hooks/useToday';
import { ColumnsStep } from './ColumnsStep';
import { ImportDone } from './ImportDone';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { RowProgress } from './RowProgress';
import { type Step, StepIndicator } from './StepIndicator';
import { useImportDraft } from './useImportDraft';
import { useStepBack } from './useStepBack';

interface ImportStepsProps {
  file: SpreadsheetFile;
  collectionId: string | undefined;
  onDiscard: () => void;
}

export function ImportSteps({ file, collectionId, onDiscard }: ImportStepsProps): ReactElement {
  const core = useAppCore();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const draft = useImportDraft(file, collectionId);
  const [step, setStep] = useState<Step>('columns');
  const [questionnaire, setQuestionnaire] = useState<Questionnaire>();
  const questionedMappingRef = useRef<Mapping>(null);

  const previewTask = useTask((answers: Answers, options) =>
    previewImport(core.getOperationContext(), { ...draft, answers }, options),
  );
  const importTask = useTask(async (preview: ImportPreview, options) => {
    await commitImport(core, preview, options);
    core.services.system.playHaptic();
    return preview;
  });
  const previewState = previewTask.state;
  const importState = importTask.state;

  function showPreview(answers: Answers): void {
    setStep('preview');
    importTask.resetTask();
    previewTask.startTask(answers);
  }

  function finishColumns(): void {
    const { defaultCurrency } = core.getOperationContext().records.settings;
    const context = { fileName: file.name, defaultCurrency, today };
    // The answers stay for as long as the mapping that raised their questions.
    const nextQuestionnaire =
      questionnaire && questionedMappingRef.current === draft.mapping
        ? questionnaire
        : createQuestionnaire(draft.table, draft.mapping, context);
    questionedMappingRef.current = draft.mapping;
    setQuestionnaire(nextQuestionnaire);
    if (nextQuestionnaire.questions.length > 0) setStep('questions');
    else showPreview(nextQuestionnaire.answers);
  }

  async function discardFile(): Promise<void> {
    const canDiscard =
      !draft.hasChanges ||
      (await requestConfirmation({
        title: 'Discard this import?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep going',
        isDestructive: true,
      }));
    if (canDiscard) onDiscard();
  }

  function goToPreviousStep(): void {
    if (importState.status === 'running') return;
    previewTask.resetTask();
    importTask.resetTask();
    if (step === 'columns') void discardFile();
    else setStep(step === 'preview' && questionnaire?.questions.length ? 'questions' : 'columns');
  }

  useStepBack(importState.status !== 'succeeded', goToPreviousStep);

  if (importState.status === 'succeeded') {
    return <ImportDone preview={importState.result} originCollectionId={collectionId} />;
  }
  const failedState = [previewState, importState].find((state) => state.status === 'failed');
  return (
    <Screen>
      <Header title="Import a spreadsheet" subtitle={file.name} />
      <StepIndicator currentStep={step} />
      {failedState && (
        <View paddingHorizontal="$screen" paddingBottom={12}>
          <Banner
            tint="red"
            title={getUserMessage(failedState.error, 'Something went wrong')}
            message="Nothing was imported."
          />
        </View>
      )}
      {step === 'columns' && <ColumnsStep draft={draft} onContinue={finishColumns} />}
      {step === 'questions' && questionnaire && (
        <QuestionsStep
          questionnaire={questionnaire}
          onChange={(answers) => setQuestionnaire({ ...questionnaire, answers })}
          onContinue={() => showPreview(questionnaire.answers)}
        />
      )}
      {previewState.status === 'running' && (
        <RowProgress
          title="Checking your rows"
          progress={previewState.progress}
          onCancel={goToPreviousStep}
        />
      )}
      {previewState.status === 'succeeded' &&
        (importState.status === 'running' ? (
          <RowProgress title="Importing" progress={importState.progress} />
        ) : (
          <PreviewStep
            preview={previewState.result}
            onImport={() => importTask.startTask(previewState.result)}
          />
        ))}
    </Screen>
  );
}
