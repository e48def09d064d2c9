import { Button, Facts, optionsOf, Section, useFeedback } from '../../components';
import { setPlan } from '../standIns/money/subscriptions';
import { testCards } from '../standIns/money/testCards';

const planTools = optionsOf({
  lapsed: 'End the trial and any plan',
  active: 'Make the plan active',
  trial: 'Start a new trial',
});

export function MoneyTools() {
  const { toast } = useFeedback();
  return (
    <>
      <Section title="The signed-in pro’s plan">
        {planTools.map(({ value, label }) => (
          <Button
            key={value}
            look="tinted"
            small
            label={label}
            onPress={() => setPlan(value).then(() => toast('The plan is set'))}
          />
        ))}
      </Section>
      <Section title="Test cards">
        <Facts
          rows={{
            Approved: testCards.approved,
            Declined: testCards.declined,
            'No funds': testCards.noFunds,
            'Date, code and ZIP': 'Any that are valid',
          }}
        />
      </Section>
    </>
  );
}
