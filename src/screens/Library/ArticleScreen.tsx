import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Badge, { type BadgeProps } from '../../components/Badge';
import BulletList from '../../components/BulletList';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import Screen from '../../components/Screen/Screen';
import Stack from '../../components/Stack';
import { ARTICLES_BY_ID } from '../../data/articles';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { Article } from '../../types/article.type';

const URGENCY_BADGES: [keyof Article['warningSigns'], BadgeProps][] = [
  ['now', { label: 'Get emergency help', tone: 'danger', icon: 'ambulance' }],
  ['today', { label: 'Call your team today', tone: 'caution', icon: 'phone-alert-outline' }],
  ['soon', { label: 'Book an appointment', tone: 'info', icon: 'calendar' }],
];

export default function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { title, icon, explanation, tips, teamQuestions, warningSigns, sources } =
    ARTICLES_BY_ID[route.params.id];
  return (
    <Screen title={title}>
      <Card title="What happens and why" icon={icon}>
        {explanation.map(paragraph => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
      <Card title="What helps" icon="hand-heart-outline">
        <BulletList items={tips} />
      </Card>
      <Card title="What to ask your team" icon="comment-question-outline">
        <BulletList items={teamQuestions} />
      </Card>
      <Card title="When to seek care" icon="medical-bag">
        {URGENCY_BADGES.map(([urgency, badge]) => {
          const signs = warningSigns[urgency];
          return (
            signs && (
              <Stack key={urgency} gap="sm">
                <Badge {...badge} />
                <BulletList items={signs} />
              </Stack>
            )
          );
        })}
      </Card>
      <Stack gap="xs">
        <AppText variant="captionBold" color="muted" role="heading">
          This article draws on
        </AppText>
        {sources.map(source => (
          <AppText key={source} variant="caption" color="muted">
            {source}
          </AppText>
        ))}
      </Stack>
      <Disclaimer />
    </Screen>
  );
}
