export function createReply({ patient }: { patient?: { carePlan?: string } }): object {
  const opening = patient?.carePlan
    ? 'Their care plan is the best place to start.'
    : 'Start by asking what would help today.';
  return {
    concern: 'none',
    isEmergency: false,
    text: `${opening} Small, practical things count: keep the bathroom free, bring drinks, take over a chore, and keep plans easy to change.`,
  };
}
