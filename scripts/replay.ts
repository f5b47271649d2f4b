import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { givenPath, runCommand } from './command';
import playScenario from './replay/playScenario';
import readScenarios from './replay/scenario';
import type { Scenario } from './replay/scenario';

function readFile(file: string): Scenario[] {
  try {
    // Unlike readFileSync's own decoding, TextDecoder drops a byte order mark.
    const bytes = readFileSync(givenPath(file));
    return readScenarios(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const { message } = error as Error;
    throw new Error(`Cannot replay ${file}:\n${message}`, { cause: error });
  }
}

async function replay([file]: string[]): Promise<void> {
  if (!file) throw new Error('Usage: npm run -s replay -- FILE');
  for (const scenario of readFile(file)) {
    const observations = await playScenario(scenario);
    console.log(JSON.stringify(observations));
    scenario.steps.forEach((step, index) => {
      const seen = observations[index];
      if (step.expect === undefined || isDeepStrictEqual(seen, step.expect)) {
        return;
      }
      console.error(
        `${scenario.name}, step ${index + 1} (${step.do}): expected ${JSON.stringify(step.expect)}, observed ${JSON.stringify(seen)}`,
      );
      process.exitCode = 1;
    });
  }
}

runCommand(replay);
