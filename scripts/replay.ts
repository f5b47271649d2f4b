import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import playScenario from './replay/playScenario';
import readScenarios from './replay/scenario';
import type { Scenario } from './replay/scenario';

function readFile(file: string): Scenario[] {
  try {
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
    return readScenarios(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const { message } = error as Error;
    throw new Error(`Cannot replay ${file}:\n${message}`, { cause: error });
  }
}

async function replay(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Usage: npm run -s replay -- FILE');
  for (const scenario of readFile(file)) {
    const observations = await playScenario(scenario);
    console.log(JSON.stringify(observations));
    scenario.steps.forEach((step, index) => {
      const seen = observations[index];
      if (step.expect === undefined || isDeepStrictEqual(seen, step.expect))
        return;
      console.error(
        `${scenario.name}, step ${index + 1} (${step.do}): expected ${JSON.stringify(step.expect)}, observed ${JSON.stringify(seen)}`,
      );
      process.exitCode = 1;
    });
  }
}

replay(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
