import { parseArgs } from 'node:util';

import { Refusal } from '@/domain/refusal';
import { deployedFunctionsUrl } from '@/domain/region';

import { adminCommands } from './adminCommands';
import { bookingCommands } from './bookingCommands';
import { FLAGS, type Command } from './command';
import { logIn, logOut } from './connection';
import { queueCommands } from './queueCommands';
import { ask, print } from './terminal';

const commands = new Map<string, Command>(
  Object.entries({
    login: {
      takes: ['PHONE', 'PROJECT_ID', 'API_KEY'],
      does: 'Sign in to a deployed project with a code sent to your phone',
      async run(_, phone, projectId, apiKey) {
        const functionsUrl = deployedFunctionsUrl(projectId);
        await logIn({ functionsUrl, authPrefix: 'https://', apiKey }, phone, () => ask('Code: '));
        print('Signed in.');
      },
    },
    logout: {
      takes: [],
      does: 'Forget the sign-in kept on this computer',
      run: async () => logOut(),
    },
    ...queueCommands,
    ...bookingCommands,
    ...adminCommands,
  } satisfies Record<string, Command>),
);

const usage = ([name, { takes, does }]: [string, Command]) =>
  `  ${[name, ...takes].join(' ')}\n      ${does}`;

async function main(): Promise<void> {
  const { values: flags, positionals } = parseArgs({ options: FLAGS, allowPositionals: true });
  const [name = 'help', ...args] = positionals;
  if (name === 'help' || flags.help)
    return print('npm run staff -- COMMAND', ...[...commands].map(usage));

  const command = commands.get(name);
  if (!command) throw new Refusal('invalid', `There is no command "${name}". Try: npm run staff`);
  const needed = command.takes.filter((taken) => !taken.startsWith('[')).length;
  if (args.length < needed || args.length > command.takes.length) {
    throw new Refusal(
      'invalid',
      `Use it like this, with quotes around anything that has spaces:\n${usage([name, command])}`,
    );
  }
  await command.run(flags, ...args);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
