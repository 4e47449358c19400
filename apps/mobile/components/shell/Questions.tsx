import { ConfirmDialog, type Question } from '@liftbar/ui';
import { create } from 'zustand';

const useQuestion = create<{ question?: Question }>(() => ({}));

export const ask = (question: Question) => useQuestion.setState({ question });
export const dismissQuestion = () => useQuestion.setState({}, true);

export function QuestionHost() {
  const { question } = useQuestion();
  return question && <ConfirmDialog {...question} onClose={dismissQuestion} />;
}
