import type { ReactElement } from 'react';
import type {
  DateOrder,
  ImportAnswers,
  ImportQuestion,
} from '../../../domain/weight/import/import.type';
import { WEIGHT_UNIT_OPTIONS } from '../../constants/weightOptions';
import { formatDate } from '../../helpers/format.helper';
import type { Option } from '../../types/option.type';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface QuestionContent {
  title: string;
  hint: string;
  options: Option<string | number>[];
}

function getQuestionContent(question: ImportQuestion): QuestionContent {
  switch (question.answer) {
    case 'unit':
      return {
        title: 'Which unit is this file in?',
        hint: `It has weights such as ${question.example}, but doesn't say.`,
        options: WEIGHT_UNIT_OPTIONS,
      };
    case 'dateOrder':
      return {
        title: `Which date is ${question.example}?`,
        hint: 'The dates in this file can be read in more than one way.',
        options: question.choices.map(({ order, date }) => ({
          value: order,
          label: DATE_ORDER_LABELS[order],
          description: date && formatDate(date),
        })),
      };
    case 'person':
      return {
        title: 'Which readings are yours?',
        hint: 'This file may have readings for more than one person.',
        options: question.choices.map(name => ({
          value: name,
          label: name || 'Those with no name',
        })),
      };
    default:
      return {
        title:
          question.answer === 'dateColumn'
            ? 'Which column has the date you weighed yourself?'
            : 'Which column has your body weight?',
        hint: 'If none of them does, choose another file.',
        options: question.choices.map(({ index, header, example }) => ({
          value: index,
          label: header || `Column ${index + 1}`,
          description: `For example, ${example}`,
        })),
      };
  }
}

interface Props {
  question: ImportQuestion;
  onAnswer(answer: ImportAnswers): void;
}

export default function ImportQuestionCard({ question, onAnswer }: Props): ReactElement {
  const { title, hint, options } = getQuestionContent(question);
  return (
    <Card title={title} gap="xs">
      <AppText color="muted">{hint}</AppText>
      {options.map(({ value, label, description }) => (
        <ListRow
          key={value}
          title={label}
          subtitle={description}
          ignoresDoubleTap
          onPress={() => onAnswer({ [question.answer]: value })}
        />
      ))}
      {question.answer === 'person' && (
        <ListRow
          title="They are all mine"
          ignoresDoubleTap
          onPress={() => onAnswer({ ownsAllReadings: true })}
        />
      )}
    </Card>
  );
}
