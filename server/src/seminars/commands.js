import { Command } from 'commander';

export function createSeminarsCommand() {
  return new Command('seminars');
}
