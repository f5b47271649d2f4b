import named from '../../testing/scenarios/named.json';
import typedAmounts from '../../testing/scenarios/typed-amounts.json';
import playScenario from './playScenario';
import readScenarios from './scenario';

it.each(readScenarios([...named, ...typedAmounts]))('$name', async scenario => {
  expect(await playScenario(scenario)).toEqual(
    scenario.steps.map(step => step.expect),
  );
});
