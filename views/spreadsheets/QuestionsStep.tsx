// The second step of an import: the questions that this file raises.

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { BottomBar, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Answers } from '../../core/spreadsheet/answers';
import { isAnswered, type Questionnaire } from '../../core/spreadsheet/questions';
import { useFormatter } from '../../hooks/useAppCore';
import { QuestionView } from './QuestionView';

interface QuestionsStepProps {
  questionnaire: Questionnaire;
  onChange: (answers: Answers) => void;
  onContinue: () => void;
}

export function QuestionsStep({
  questionnaire: { questions, answers },
  onChange,
  onContinue,
}: QuestionsStepProps): ReactElement {
  const { formatCount } = useFormatter();
  const unansweredCount = questions.filter((question) => !isAnswered(question, answers)).length;

  return (
    <>
      <ScreenScrollView>
        {questions.map((question, index) => (
          <QuestionView
            key={index}
            question={question}
            answers={answers}
            onAnswer={(changes) => onChange({ ...answers, ...changes })}
          />
        ))}
      </ScreenScrollView>
      <BottomBar>
        {unansweredCount > 0 && (
          <Text variant="caption" isSecondary textAlign="center">
            {formatCount(unansweredCount, 'question')} left to answer
          </Text>
        )}
        <Button label="Continue" isDisabled={unansweredCount > 0} onPress={onContinue} />
      </BottomBar>
    </>
  );
}
