/** Runs a command's body; an error prints its message and sets exit code 2. */
export async function runCommand(body: () => Promise<void>): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(String(error));
    process.exitCode = 2;
  }
}

export function parseChoice<T extends string>(
  optionName: string,
  value: string | undefined,
  choices: readonly T[],
): T {
  const choice = choices.find(candidate => candidate === value);
  if (choice === undefined) {
    throw new Error(
      `--${optionName} is ${value ?? 'missing'}, expected one of: ${choices.join(', ')}`,
    );
  }
  return choice;
}

export function parseNumber(
  optionName: string,
  value: string,
  [min, max]: [number, number],
): number {
  const number = Number(value);
  if (!(number >= min && number <= max)) {
    throw new Error(
      `--${optionName} is ${value}, expected a number from ${min} to ${max}`,
    );
  }
  return number;
}
